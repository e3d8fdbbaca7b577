import { useSession } from '@/contexts/session';
import { credentials } from '@/domain/schemas/fields';
import { useAppForm } from '@/hooks/useAppForm';
import { useSessionActions } from '@/hooks/useSignIn';
import { SignInLayout } from '../layout/SignInLayout';
import { Notice } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Column } from '../ui/Flow';
import { Text } from '../ui/Text';
import { PasswordField } from './PasswordField';

export function SignIn() {
  const expired = useSession((session) => session.expired);
  const { signIn } = useSessionActions();
  const form = useAppForm({ name: 'signIn', schema: credentials, initial: { email: '', password: '' } });
  const submit = form.submit(({ values }) => signIn(values));
  return (
    <SignInLayout name="Wagtill" motto="The diary, sales, stamps and tags for your counter.">
      <Column gap={24}>
        <Column gap={8}>
          <Text kind="display" role="heading" aria-level={1}>
            Sign in
          </Text>
          <Text quiet>The owner signs in once on each tablet.</Text>
        </Column>
        <Notice
          tone="gold"
          text={expired && 'This tablet was signed out. Unsent sales are safe, and go when you sign in.'}
        />
        <Field
          form={form}
          name="email"
          label="Email"
          inputMode="email"
          keepsScans
          autoCapitalize="none"
          autoComplete="email"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField form={form} label="Password" onSubmit={submit} />
        <Notice text={form.screen.problem} />
        <Button label="Sign in" size="large" onPress={submit} />
      </Column>
    </SignInLayout>
  );
}
