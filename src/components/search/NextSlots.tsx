import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useUser } from '../../contexts/UserContext';
import { useFormatter } from '../../hooks/useFormatter';
import type { ProviderSummary } from '../../services/api';
import { SlotChip } from '../appointment/SlotChip';
import { AppText, Row, Stack } from '../common';

const DateColumn = styled(Stack)`
  min-width: 72px;
`;

/** The first free slots, each of which opens the booking form. Slots of a cached response that have passed are left out. */
export function NextSlots({
  provider,
}: {
  provider: Pick<ProviderSummary, 'id' | 'nextSlots'>;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock, formatRelativeDate } = useFormatter();
  const isOwnBusiness = useUser().provider?.id === provider.id;
  const slots = provider.nextSlots.filter(slot => Date.parse(slot.start) > Date.now());
  if (slots.length === 0 || isOwnBusiness) {
    return null;
  }
  const date = (
    <>
      <AppText preset="caption" color="textSecondary">
        {t('search.provider.nextFree')}
      </AppText>
      <AppText preset="label">{formatRelativeDate(slots[0].start)}</AppText>
    </>
  );
  const chips = slots.map(({ start, scheduleId }) => (
    <SlotChip
      key={start}
      slotStart={start}
      onPress={() =>
        navigation.navigate('BookAppointment', {
          providerId: provider.id,
          scheduleId,
          slotStart: start,
        })
      }
    />
  ));
  // A chip on the Ethiopian clock holds two times, which leaves no room for the date beside it.
  return clock === 'ethiopian' ? (
    <Stack $gap={6}>
      <Row $gap={6}>{date}</Row>
      <Row $gap={6}>{chips}</Row>
    </Stack>
  ) : (
    <Row $gap={8}>
      <DateColumn $gap={0}>{date}</DateColumn>
      {chips}
    </Row>
  );
}
