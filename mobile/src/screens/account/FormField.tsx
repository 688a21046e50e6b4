import {
  CODE_LENGTH,
  MAX_PASSWORD_LENGTH,
  MAX_USERNAME_LENGTH,
  MIN_PASSWORD_LENGTH,
  PIN_LENGTH,
} from '@afterglow/core/accounts/contract';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import User from 'lucide-react-native/icons/user';
import { useController, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../../components/TextField';

const KINDS = {
  username: { icon: User, autoComplete: 'username', maxLength: MAX_USERNAME_LENGTH },
  password: {
    icon: Lock,
    secret: true,
    autoComplete: 'current-password',
    maxLength: MAX_PASSWORD_LENGTH,
  },
  newPassword: {
    icon: Lock,
    secret: true,
    autoComplete: 'new-password',
    maxLength: MAX_PASSWORD_LENGTH,
  },
  code: { icon: Mail, inputMode: 'numeric', autoComplete: 'one-time-code' },
  pin: {
    icon: KeyRound,
    secret: true,
    inputMode: 'numeric',
    autoComplete: 'off',
    maxLength: PIN_LENGTH,
  },
} satisfies Record<string, Omit<TextFieldProps, 'label'>>;

const LENGTHS = { code: CODE_LENGTH, password: MIN_PASSWORD_LENGTH, pin: PIN_LENGTH };

interface Props<Values extends FieldValues, Parsed> {
  form: UseFormReturn<Values, unknown, Parsed>;
  name: Path<Values>;
  kind: keyof typeof KINDS;
  /** What the return key does: go to the named field, or submit. */
  next: Path<Values> | (() => void);
}

export function FormField<Values extends FieldValues, Parsed>({
  form,
  name,
  kind,
  next,
}: Props<Values, Parsed>) {
  const { t } = useTranslation('account');
  const { field, fieldState } = useController({ control: form.control, name });
  const submits = typeof next === 'function';
  const hasHint = kind === 'newPassword' || kind === 'pin';
  return (
    <TextField
      {...KINDS[kind]}
      ref={field.ref}
      label={t(`fields.${kind}.label`)}
      hint={hasHint ? t(`fields.${kind}.hint`, LENGTHS) : undefined}
      error={fieldState.error && t(`fields.${kind}.error`, LENGTHS)}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      enterKeyHint={submits ? 'done' : 'next'}
      submitBehavior={submits ? 'blurAndSubmit' : 'submit'}
      onSubmitEditing={() => (submits ? next() : form.setFocus(next))}
    />
  );
}
