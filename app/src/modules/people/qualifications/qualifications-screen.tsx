import type { Qualification } from '@tradesman/contract/api/qualifications';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnQualifications } from '../../../data/tradespeople';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { Loaded } from '../../../ui/loaded';
import { Screen } from '../../../ui/screen';
import { QualificationCard } from './qualification-card';
import { QualificationSheet } from './qualification-sheet';

export function QualificationsScreen(): ReactNode {
  const { t } = useTranslation('qualifications');
  const query = useOwnQualifications();
  const [editing, setEditing] = useState<{ saved?: Qualification }>();
  return (
    <Screen
      back
      title={t('title')}
      onRefresh={query.refetch}
      footer={<Button icon={Plus} label={t('add')} onPress={() => setEditing({})} />}
    >
      <Loaded query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon={BadgeCheck} title={t('none')} message={t('noneHint')} />
          ) : (
            items.map((saved) => (
              <QualificationCard key={saved.id} qualification={saved} onPress={() => setEditing({ saved })} />
            ))
          )
        }
      </Loaded>
      {editing && <QualificationSheet {...editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
