import { CALLING_CODES, COUNTRIES, formatPhone, latinDigits, phoneTakenFrom, type Country } from '@kinkeli/core';
import { useState } from 'react';
import { useController, useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Flag } from '../../../shared/components/Flag';
import { FormField, type Bound, type FormFieldProps } from '../../../shared/components/FormField';
import { Icon } from '../../../shared/components/Icon';
import { ChoiceSheet } from '../../../shared/components/Sheet';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import type { Problem } from '../../../shared/problem';

const USUAL_SHAPE = '00 00 00 00';
const NUMBER_SHAPES: Partial<Record<Country, string>> = {
  BJ: '01 00 00 00 00',
  CI: '07 00 00 00 00',
  GW: '950 000 000',
  SN: '70 000 00 00',
};

interface Props<Values extends FieldValues> extends Omit<FormFieldProps<Values>, 'check' | 'icon'> {
  countryName: Bound<Values, Country>['name'];
  check: (text: string, country: Country) => Problem | null;
  onSuggestion: (text: string) => void;
}

/** A field that may hold a phone number. It shows the country for as long as the country decides how the text is read. */
export function AliasField<Values extends FieldValues>({ countryName, check, onSuggestion, ...field }: Props<Values>) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const { control, name, inputMode } = field;
  const text: string = useWatch({ control, name });
  const { value, onChange } = useController({ control, name: countryName }).field;
  const country: Country = value;

  const dialled = /^\W*(\+|00)/.test(text);
  const local = inputMode !== 'email' && !dialled && !/[a-z@]/i.test(text);
  const suggestion = check(text, country)?.suggestion;

  const countryButton = (
    <Touchable
      aria-label={t('fields.countryNamed', { country: t(`countries.${country}`), code: CALLING_CODES[country] })}
      onPress={() => setChoosing(true)}
      style={styles.country}
    >
      <Flag country={country} />
      <View style={styles.code}>
        <Text variant="small">+{CALLING_CODES[country]}</Text>
        <Icon name="chevron-down" tone="muted" size={12} />
      </View>
    </Touchable>
  );

  return (
    <>
      <FormField
        {...field}
        icon={dialled ? 'call-outline' : 'at'}
        leading={local ? countryButton : undefined}
        placeholder={inputMode === 'email' ? undefined : (NUMBER_SHAPES[country] ?? USUAL_SHAPE)}
        autoCapitalize="none"
        shape={latinDigits}
        take={phoneTakenFrom}
        check={(typed) => check(typed, country)}
      />
      {suggestion !== undefined && (
        <Button
          small
          kind="secondary"
          label={t('fields.useNumber', { number: formatPhone(suggestion) })}
          onPress={() => onSuggestion(formatPhone(suggestion))}
        />
      )}
      {choosing && (
        <ChoiceSheet
          title={t('fields.country')}
          choices={COUNTRIES.map((code) => ({
            value: code,
            title: `${t(`countries.${code}`)} (+${CALLING_CODES[code]})`,
            leading: <Flag country={code} />,
          }))}
          value={country}
          onChoose={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  country: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 2, paddingHorizontal: 8 },
  code: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
