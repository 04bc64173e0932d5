import { authApi } from '@tradesman/contract/api/auth';
import { ROLES } from '@tradesman/contract/rules/roles';
import { fault, tooSmall } from '@tradesman/contract/text/field-faults';
import House from 'lucide-react-native/icons/house';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSignUp } from '../../../data/auth';
import { useSchemaForm } from '../../../data/use-schema-form';
import { useWaitingRequest } from '../../../data/waiting-request';
import { FormScreen } from '../../../editing/form-screen';
import { Button } from '../../../ui/button';
import { FormRadioGroup } from '../../../ui/form-fields';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { EmailField, NameField, NewPasswordField } from '../account/identity-fields';
import { useServiceLinks } from '../account/use-service-links';
import { useOtherWayIn } from './use-other-way-in';
import { WaitingRequestNote } from './waiting-request-note';

const ROLE_ICONS = { customer: House, tradesperson: Wrench };

// A customer can give a name later, but a tradesperson is listed under theirs.
const schema = authApi.signUp.body.refine(
  ({ role, displayName }) => role === 'customer' || !!displayName,
  fault(tooSmall('string', 1), ['displayName']),
);

export function SignUpScreen(): ReactNode {
  const { t } = useTranslation('account');
  const waiting = useWaitingRequest();
  const { emailTypedThere: email, switchTo } = useOtherWayIn();
  const form = useSchemaForm(schema, { role: 'customer', displayName: '', email, password: '' });
  const { control } = form;
  const role = useWatch({ control, name: 'role' });
  const signUp = useSignUp();
  const submit = form.submitTo((body) => signUp({ body }).then(waiting.reopenForm));

  return (
    <FormScreen
      title={t('signUp.title')}
      form={form}
      submitLabel={t('signUp.submit')}
      onSubmit={submit}
      otherAction={{
        label: t('signUp.haveAccount'),
        onPress: () => switchTo('/sign-in', form.getValues('email')),
      }}
    >
      <WaitingRequestNote />
      {waiting.request === null && (
        <FormRadioGroup
          control={control}
          name="role"
          label={t('signUp.role')}
          options={ROLES.map((value) => ({
            value,
            label: t(`signUp.${value}`),
            hint: t(`signUp.${value}Hint`),
            icon: ROLE_ICONS[value],
          }))}
        />
      )}
      <NameField role={role} next="email" />
      <EmailField next="password" />
      <NewPasswordField label={t('fields.password')} next={submit} />
      <SmallPrint />
    </FormScreen>
  );
}

function SmallPrint(): ReactNode {
  const { t } = useTranslation('account');
  const links = useServiceLinks();
  return (
    <Stack gap={0}>
      {links.some(({ kind }) => kind === 'terms') && (
        <Text variant="small" color="muted" align="center">
          {t('signUp.consent')}
        </Text>
      )}
      <Row wrap gap={0} justify="center">
        {links.map(({ kind, label, open }) => (
          <Button key={kind} small variant="quiet" label={label} onPress={open} />
        ))}
      </Row>
    </Stack>
  );
}
