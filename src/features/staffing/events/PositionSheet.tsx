import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components';
import { formatRate } from '@/formatting';
import { usePagedList } from '@/hooks/usePagedList';
import { MAX_PAGE_SIZE, useWholeList } from '@/hooks/useWholeList';
import { useCurrentUser } from '@/hooks/useSession';
import { api, type Position } from '@/services/api/generated';

const OTHER_ROLE = 'other';

interface PositionSheetProps {
  isOpen: boolean;
  onClose: () => void;
  selectedId?: string | null;
  /** Null stands for a role that is not a position. */
  onSelect: (position: Position | null) => void;
}

export function PositionSheet({
  selectedId,
  onSelect,
  ...sheet
}: PositionSheetProps) {
  const { t } = useTranslation('staffing');
  const { currency } = useCurrentUser();
  const positions = useWholeList(
    usePagedList(api.endpoints.listPositions, { limit: MAX_PAGE_SIZE }),
  );
  const selectOption = (value: string) => {
    sheet.onClose();
    onSelect(positions.items.find(({ id }) => id === value) ?? null);
  };

  return (
    <OptionSheet
      {...sheet}
      isOpen={sheet.isOpen && !positions.isLoading}
      title={t('lineForm.position')}
      message={positions.error?.message}
      options={[
        ...positions.items.map(({ id, name, defaultRateCents }) => ({
          value: id,
          label: name,
          description: formatRate(defaultRateCents, currency),
        })),
        {
          value: OTHER_ROLE,
          label: t('lines.otherRole'),
          description: t('lines.otherRoleDescription'),
        },
      ]}
      selectedValues={selectedId ? [selectedId] : []}
      onSelect={selectOption}
    />
  );
}
