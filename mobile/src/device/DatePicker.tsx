import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { useEffect, useEffectEvent, useState } from 'react';
import { Modal, Platform, PlatformColor, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import type { DatePickerProps } from '../services/device';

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

function SheetButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Pressable role="button" onPress={onPress} style={({ pressed }) => [styles.button, pressed && styles.pressed]}>
      <Text style={[styles.text, { color: PlatformColor('link') }]}>{label}</Text>
    </Pressable>
  );
}

/** iOS has a calendar view but no dialog around it. The sheet takes the system's colours, as the calendar does. */
function IosDatePicker(props: DatePickerProps) {
  const { locale, labels, onPick, onCancel } = props;
  const [day, setDay] = useState(withinBounds(props.value, props));

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={onCancel} />
        <View
          style={[styles.sheet, { backgroundColor: PlatformColor('secondarySystemGroupedBackground') }]}
          onAccessibilityEscape={onCancel}
        >
          <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
            <Text role="heading" style={[styles.text, { color: PlatformColor('label') }]}>
              {labels.title}
            </Text>
            <DateTimePicker
              mode="date"
              display="inline"
              locale={locale}
              value={localTime(day)}
              {...boundsOf(props)}
              onValueChange={(_event, date) => setDay(dayOf(date))}
            />
          </ScrollView>
          <View style={styles.buttons}>
            <SheetButton label={labels.cancel} onPress={onCancel} />
            <SheetButton label={labels.confirm} onPress={() => onPick(day)} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

export const DatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: 'rgba(0, 0, 0, 0.4)' },
  sheet: { width: '100%', maxWidth: 352, maxHeight: '85%', borderRadius: 28, overflow: 'hidden' },
  content: { alignItems: 'center', paddingTop: 20 },
  buttons: { flexDirection: 'row' },
  button: { flex: 1, minHeight: 56, justifyContent: 'center' },
  pressed: { opacity: 0.5 },
  text: { fontSize: 17, fontWeight: '600', textAlign: 'center' },
});
