import type { Profile, Service } from '@tradesman/contract/api/tradespeople';
import { router, useLocalSearchParams } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOwnProfile, useOwnServices } from '../../../data/tradespeople';
import { EditorLoader } from '../../../editing/editor-loader';
import { SaveButton } from '../../../editing/save-button';
import { Button } from '../../../ui/button';
import { IconButton } from '../../../ui/icon-button';
import { LeaveGuard } from '../../../ui/leave-guard';
import { Screen } from '../../../ui/screen';
import { SegmentedControl } from '../../../ui/segmented-control';
import { showToast } from '../../../ui/toast';
import { PastWorkEditor } from '../../photos/past-work-editor';
import { OwnServices } from './own-services';
import { ProfileFields } from './profile-fields';
import { useProfileForm } from './profile-form';
import { ServiceSheet } from './service-sheet';
import { useLacksHours } from './use-setup-steps';

const TABS = ['profile', 'services', 'work'] as const;

export function ProfileAndServicesScreen(): ReactNode {
  const { t } = useTranslation('tradespeople');
  return (
    <EditorLoader title={t('edit.title')} query={useOwnProfile()}>
      {(saved) => <ProfileEditor saved={saved} />}
    </EditorLoader>
  );
}

function ProfileEditor({ saved }: { saved: Profile | null }): ReactNode {
  const { t } = useTranslation('tradespeople');
  const params = useLocalSearchParams();
  const [tab, setTab] = useState(TABS.find((name) => name === params.tab) ?? 'profile');
  const [editing, setEditing] = useState<{ saved?: Service }>();
  const needsService = useOwnServices().data?.items.length === 0;
  const hoursComeNext = useLacksHours() && !needsService;
  const { form, submit } = useProfileForm(saved, () => {
    if (needsService) setTab('services');
    else showToast('success', t('edit.saved'));
  });

  const footers = {
    profile: <SaveButton formState={form.formState} onPress={submit} />,
    services: (
      <>
        <Button
          icon={Plus}
          variant={hoursComeNext ? 'secondary' : 'primary'}
          label={t('service.add')}
          onPress={() => setEditing({})}
        />
        {hoursComeNext && (
          <Button label={t('checklist.hours')} onPress={() => router.replace('/pro/availability')} />
        )}
      </>
    ),
    work: undefined,
  };
  const preview = saved && (
    <IconButton
      icon={Eye}
      label={t('edit.preview')}
      onPress={() => router.push(`/tradesperson/${saved.userId}`)}
    />
  );

  return (
    <Screen back title={t('edit.title')} action={preview} footer={footers[tab]}>
      <SegmentedControl
        label={t('edit.title')}
        value={tab}
        onChange={setTab}
        options={TABS.map((value) => ({ value, label: t(`edit.tabs.${value}`) }))}
      />
      {tab === 'profile' && (
        <FormProvider {...form}>
          <ProfileFields control={form.control} getValues={form.getValues} isFirst={!saved} />
        </FormProvider>
      )}
      {tab === 'services' && <OwnServices onEdit={(service) => setEditing({ saved: service })} />}
      {tab === 'work' && <PastWorkEditor />}
      {editing && <ServiceSheet {...editing} onClose={() => setEditing(undefined)} />}
      <LeaveGuard when={form.formState.isDirty} />
    </Screen>
  );
}
