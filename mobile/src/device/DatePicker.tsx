import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { DatePickerProps } from '../services/device';
import { Button, ButtonRow } from '../shared/components/Button';
import { Sheet } from '../shared/components/Sheet';
import { GUTTER } from '../shared/theme';

// Both pickers work in the phone's time zone, and a date-time with no offset is read in that zone.
const localTime = (day: string, time = '12:00:00') => new Date(`${day}T${time}`);
const dayOf = (date: Date) => formatISO(date, { representation: 'date' });

const boundsOf = ({ minimum, maximum }: DatePickerProps) => ({
  minimumDate: minimum ? localTime(minimum, '00:00:00') : undefined,
  maximumDate: maximum ? localTime(maximum, '23:59:59') : undefined,
});

/** iOS shows a value outside the bounds as the nearest day inside them, and reports no change. */
function withinBounds(day: string, { minimum, maximum }: DatePickerProps): string {
  if (minimum && day < minimum) return minimum;
  return maximum && day > maximum ? maximum : day;
}

/** Opens the dialog once. The library's component opens it again at each render, which undoes the user's choice. */
function AndroidDatePicker(props: DatePickerProps) {
  const pick = useEffectEvent((date: Date) => props.onPick(withinBounds(dayOf(date), props)));
  const cancel = useEffectEvent(() => props.onCancel());
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: localTime(withinBounds(props.value, props)),
      ...boundsOf(props),
      positiveButton: { label: props.labels.confirm },
      negativeButton: { label: props.labels.cancel },
      onValueChange: (_event, date) => pick(date),
      onDismiss: () => cancel(),
      onError: () => cancel(),
    }),
  );

  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

/** iOS has a calendar view but no dialog around it. */
function IosDatePicker(props: DatePickerProps) {
  const { locale, labels, onPick, onCancel } = props;
  const [day, setDay] = useState(withinBounds(props.value, props));

  return (
    <Sheet title={labels.title} onClose={onCancel}>
      <View style={styles.calendar}>
        <DateTimePicker
          mode="date"
          display="inline"
          locale={locale}
          value={localTime(day)}
          {...boundsOf(props)}
          onValueChange={(_event, date) => setDay(dayOf(date))}
        />
      </View>
      <ButtonRow>
        <Button grow kind="secondary" label={labels.cancel} onPress={onCancel} />
        <Button grow label={labels.confirm} onPress={() => onPick(day)} />
      </ButtonRow>
    </Sheet>
  );
}

export const DatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;

// The calendar needs 320 points, which is the whole width of the narrowest screen.
const styles = StyleSheet.create({ calendar: { alignItems: 'center', marginHorizontal: -GUTTER } });
