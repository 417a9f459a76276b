import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Banner,
  Button,
  ChoiceRow,
  List,
  Screen,
  SearchField,
  Text,
  useNoMatchesState,
} from '@/components';
import { joinDetails } from '@/formatting';
import { usePagedList } from '@/hooks/usePagedList';
import { useSearchText } from '@/hooks/useSearchText';
import { useWrite } from '@/hooks/useWrite';
import { api, type Candidate } from '@/services/api/generated';

import type { PersonPickerParams } from '../routes';
import { useBookPeople } from './useBookPeople';
import { formatWeekHours } from './weekHours';

interface CandidatePickerProps {
  params: PersonPickerParams;
  /** The shift whose eligibility is listed. */
  shiftId: string;
  /** One shift for each person that can be chosen. */
  targetShiftIds: string[];
  header: ReactNode;
  filter: ReactNode;
}

export function CandidatePicker({
  params,
  shiftId,
  targetShiftIds,
  header,
  filter,
}: CandidatePickerProps) {
  const { t } = useTranslation('staffing');
  const navigation = useNavigation();
  const bookPeople = useBookPeople(params);
  const search = useSearchText();
  const noMatches = useNoMatchesState();
  const candidates = usePagedList(api.endpoints.listCandidates, {
    shiftId,
    q: search.q,
  });
  const [chosen, setChosen] = useState<Candidate[]>([]);

  const slotCount = targetShiftIds.length;
  const isSingle = slotCount === 1;
  const hasTooMany = chosen.length > slotCount;
  const overrideCount = chosen.filter(({ reason }) => reason !== null).length;
  const onlyName = chosen.length === 1 ? chosen[0]?.name : undefined;
  const personKey = params.mode === 'walkIn' ? 'walkIn' : 'person';

  const book = useWrite(
    () =>
      bookPeople(
        chosen.map(({ id }) => id),
        targetShiftIds,
      ),
    {
      successMessage: onlyName
        ? t(`picker.${personKey}.booked`, { name: onlyName })
        : t('picker.booked', { count: chosen.length }),
      onSuccess: navigation.goBack,
    },
  );

  const renderCandidate = (candidate: Candidate) => {
    const { id, name, reason, weekHours, hasSignedIn } = candidate;
    const others = chosen.filter((other) => other.id !== id);
    const isSelected = others.length < chosen.length;
    const isFull = !isSingle && others.length >= slotCount;
    const toggleCandidate = () => {
      if (isSelected) setChosen(others);
      else setChosen(isSingle ? [candidate] : [...others, candidate]);
    };
    return (
      <ChoiceRow
        role={isSingle ? 'radio' : 'checkbox'}
        leading={<Avatar name={name} tone={reason ? 'neutral' : undefined} />}
        title={name}
        subtitle={joinDetails(
          reason ? t(`reasons.${reason}`) : formatWeekHours(weekHours),
          !hasSignedIn && t('picker.neverSignedIn'),
        )}
        isSelected={isSelected}
        isDisabled={!isSelected && (isFull || reason === 'already_booked')}
        onPress={toggleCandidate}
      />
    );
  };

  return (
    <Screen
      layout="fill"
      header={header}
      toolbar={
        <>
          {filter}
          <SearchField
            placeholder={t('picker.search')}
            {...search.fieldProps}
          />
        </>
      }
      footer={
        <>
          {hasTooMany && <Banner tone="danger" message={t('picker.tooMany')} />}
          {overrideCount > 0 && (
            <Banner
              tone="warning"
              message={t('picker.override', { count: overrideCount })}
            />
          )}
          {!isSingle && (
            <Text
              variant="detail"
              color="secondary"
              align="center"
              aria-live="polite"
            >
              {t('picker.selection', {
                count: chosen.length,
                total: slotCount,
              })}
            </Text>
          )}
          <Button
            label={
              onlyName
                ? t(`picker.${personKey}.book`, { name: onlyName })
                : t('picker.book', { count: chosen.length })
            }
            requiresConnection
            isDisabled={chosen.length === 0 || hasTooMany}
            isLoading={book.isPending}
            onPress={book.run}
          />
        </>
      }
    >
      <List
        query={candidates}
        items={candidates.items}
        getKey={({ id }) => id}
        getSection={({ reason }) => ({
          title: t(reason ? 'picker.ineligible' : 'picker.eligible'),
          variant: 'overline',
        })}
        renderItem={renderCandidate}
        empty={
          search.q
            ? noMatches
            : {
                icon: 'users',
                title: t('picker.emptyTitle'),
                message: t('picker.emptyMessage'),
              }
        }
      />
    </Screen>
  );
}
