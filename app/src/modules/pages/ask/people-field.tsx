import type { Position } from '@tradesman/contract/rules/distance';
import { MAX_PEOPLE_ASKED } from '@tradesman/contract/rules/enquiries';
import type { Trade } from '@tradesman/contract/rules/trades';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../text/formats';
import { Card } from '../../../ui/card';
import { Field } from '../../../ui/field';
import { IconButton } from '../../../ui/icon-button';
import { ListRow } from '../../../ui/list-row';
import { PersonAvatar } from '../../photos/person-avatar';
import { PeopleSheet } from './people-sheet';
import type { AskedPerson } from './use-asked-people';

interface PeopleFieldProps {
  people: AskedPerson[];
  near: Position | null;
  trade: Trade | undefined;
  onChange: (ids: string[]) => void;
}

/** With nobody chosen yet, it starts by asking who. */
export function PeopleField({ people, near, trade, onChange }: PeopleFieldProps): ReactNode {
  const { t } = useTranslation('enquiries', { keyPrefix: 'ask' });
  const formats = useFormats();
  const [choosing, setChoosing] = useState(people.length === 0);
  const ids = people.map(({ id }) => id);
  return (
    <Field label={t('who')}>
      <Card divided>
        {people.map(({ id, name, profile, obstacle }) => (
          <ListRow
            key={id}
            strong
            danger={!!obstacle}
            leading={<PersonAvatar name={name} photoUrl={profile?.photoUrl} size="small" />}
            title={name}
            detail={obstacle ?? formats.trades(profile?.trades ?? [])}
            trailing={
              <IconButton
                icon={X}
                label={t('remove', { name })}
                onPress={() => onChange(ids.filter((other) => other !== id))}
              />
            }
          />
        ))}
        {ids.length < MAX_PEOPLE_ASKED && (
          <ListRow
            icon={UserPlus}
            title={t(ids.length > 0 ? 'addMore' : 'choose')}
            detail={near ? null : t('addressFirst')}
            disabled={!near}
            onPress={() => setChoosing(true)}
          />
        )}
      </Card>
      {choosing && near && (
        <PeopleSheet
          near={near}
          startsWith={trade ?? people[0]?.profile?.trades[0]}
          value={ids}
          onChange={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </Field>
  );
}
