import { useQueryClient } from '@tanstack/react-query';
import { businessApi, type Business } from '@tradesman/contract/api/business';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBusiness } from '../../data/invoices';
import { useUsualPrices } from '../../data/jobs';
import { useUser } from '../../data/session';
import { keyOf, SHOWS_OWN_ERRORS, useSend } from '../../data/use-endpoint';
import { useSchemaForm } from '../../data/use-schema-form';
import { EditorLoader } from '../../editing/editor-loader';
import { FormScreen } from '../../editing/form-screen';
import { FormTextField } from '../../ui/form-fields';
import { goBack } from '../../ui/go-back';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { PasswordField } from '../people/account/identity-fields';

export function BusinessDetailsScreen(): ReactNode {
  const { t } = useTranslation('invoices', { keyPrefix: 'details' });
  return (
    <EditorLoader title={t('title')} query={useBusiness()}>
      {(business) => <DetailsForm business={business} />}
    </EditorLoader>
  );
}

function DetailsForm({ business }: { business: Business }): ReactNode {
  const { t } = useTranslation('invoices', { keyPrefix: 'details' });
  const isForPdf = useLocalSearchParams<{ for?: string }>().for === 'pdf';
  const chargesTax = !!useUsualPrices().data?.latest?.taxRate;
  const { displayName } = useUser();
  const client = useQueryClient();
  const save = useSend(businessApi.save, {
    ...SHOWS_OWN_ERRORS,
    onSuccess: (saved) => client.setQueryData(keyOf(businessApi.get, {}), saved),
  });
  const form = useSchemaForm(businessApi.save.body, {
    ...business,
    legalName: business.legalName ?? displayName,
    address: business.address ?? '',
    currentPassword: '',
  });
  const submit = form.submitTo(async (body) => {
    await save.mutateAsync({ body });
    showToast('success', t('saved'));
    goBack();
  });

  const { control } = form;
  const paragraph = { control, multiline: true, lines: 2 };
  const code = { control, autoCapitalize: 'characters', autoCorrect: false } as const;
  return (
    <FormScreen
      asksBeforeLeaving
      title={t('title')}
      form={form}
      submitLabel={isForPdf ? t('saveForPdf') : undefined}
      onSubmit={submit}
    >
      <Text color="muted">{t(business.legalName === null ? 'askedOnce' : 'issuedKeepTheirs')}</Text>
      <FormTextField control={control} name="legalName" label={t('legalName')} autoCapitalize="words" />
      <FormTextField {...paragraph} name="address" label={t('address')} hint={t('addressHint')} />
      <FormTextField {...code} name="taxId" label={t(chargesTax ? 'taxNumber' : 'businessNumber')} />
      <FormTextField {...paragraph} name="legalNotes" label={t('legalNotes')} hint={t('legalNotesHint')} />
      <Section title={t('waysToPay')} hint={t('waysToPayHint')}>
        <FormTextField {...code} name="iban" label={t('iban')} hint={t('ibanHint')} />
        <FormTextField {...paragraph} name="paymentNote" label={t('otherWay')} hint={t('otherWayHint')} />
        <FormTextField
          {...code}
          name="paymentUrl"
          label={t('link')}
          hint={t('linkHint')}
          inputMode="url"
          autoCapitalize="none"
        />
      </Section>
      <Section title={t('confirm')} hint={t('confirmHint')}>
        <PasswordField name="currentPassword" next={submit} />
      </Section>
    </FormScreen>
  );
}
