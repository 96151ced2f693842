import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, TextInput, View } from 'react-native';
import { useDates } from '../../../domain/accounts/useDates';
import type { Criteria } from '../../../domain/history/useHistory';
import { Button, IconButton } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Chip } from '../../../shared/components/Chip';
import { Icon } from '../../../shared/components/Icon';
import { ChoiceSheet, Sheet } from '../../../shared/components/Sheet';
import { fonts, GUTTER, radius, themed, usePalette } from '../../../shared/theme';
import { DateField } from '../../common/components/DateField';

const DIRECTIONS = ['in', 'out'] as const;
const STATUSES = ['settled', 'pending', 'rejected', 'failed'] as const;
const SEARCH_MAX_LENGTH = 100;

interface Props {
  criteria: Criteria;
  setCriteria: (criteria: Criteria) => void;
  search: string;
  setSearch: (search: string) => void;
}

export function Filters({ criteria, setCriteria, search, setSearch }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = usePalette();
  const dates = useDates();
  const [open, setOpen] = useState<'direction' | 'status' | 'period' | null>(null);
  const { direction, status, from, to } = criteria;

  const change = (changed: Criteria) => setCriteria({ ...criteria, ...changed });
  const onClose = () => setOpen(null);
  const all = { value: undefined, title: t('history.all') };
  const period = (from ?? to) && [from, to].map((day) => (day ? dates.short(day) : '…')).join(' – ');

  return (
    <>
      <Card style={styles.search}>
        <Icon name="search" tone="muted" />
        <TextInput
          aria-label={t('history.search')}
          placeholder={t('history.searchHint')}
          placeholderTextColor={colors.muted}
          value={search}
          onChangeText={setSearch}
          maxLength={SEARCH_MAX_LENGTH}
          autoCorrect={false}
          returnKeyType="search"
          style={styles.input}
        />
        {search !== '' && (
          <IconButton icon="close-circle" tone="muted" label={t('common.clear')} onPress={() => setSearch('')} />
        )}
      </Card>
      <View style={styles.bleed}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.chips}
        >
          <Chip
            icon="swap-vertical"
            label={direction ? t(`history.directions.${direction}`) : t('history.direction')}
            active={!!direction}
            onPress={() => setOpen('direction')}
          />
          <Chip
            icon="flag-outline"
            label={status ? t(`transfer.status.${status}`) : t('facts.status')}
            active={!!status}
            onPress={() => setOpen('status')}
          />
          <Chip
            icon="calendar-outline"
            label={period ?? t('history.period')}
            active={!!period}
            onPress={() => setOpen('period')}
          />
        </ScrollView>
      </View>

      {open === 'direction' && (
        <ChoiceSheet
          title={t('history.direction')}
          choices={[all, ...DIRECTIONS.map((value) => ({ value, title: t(`history.directions.${value}`) }))]}
          value={direction}
          onChoose={(value) => change({ direction: value })}
          onClose={onClose}
        />
      )}
      {open === 'status' && (
        <ChoiceSheet
          title={t('facts.status')}
          choices={[all, ...STATUSES.map((value) => ({ value, title: t(`transfer.status.${value}`) }))]}
          value={status}
          onChoose={(value) => change({ status: value })}
          onClose={onClose}
        />
      )}
      {open === 'period' && (
        <Sheet title={t('history.period')} onClose={onClose}>
          <DateField
            label={t('history.from')}
            value={from}
            maximum={to ?? dates.today}
            onChange={(day) => change({ from: day })}
          />
          <DateField
            label={t('history.to')}
            value={to}
            minimum={from}
            maximum={dates.today}
            onChange={(day) => change({ to: day })}
          />
          <Button label={t('history.show')} onPress={onClose} />
          {!!period && (
            <Button kind="link" label={t('common.clear')} onPress={() => change({ from: undefined, to: undefined })} />
          )}
        </Sheet>
      )}
    </>
  );
}

const useStyles = themed((colors) => ({
  search: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 14, borderRadius: radius.field },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  bleed: { marginHorizontal: -GUTTER },
  chips: { gap: 8, paddingHorizontal: GUTTER },
}));
