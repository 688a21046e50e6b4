import { useTranslation } from 'react-i18next';
import { colors } from '../theme';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  /** For when "Cancel" would be ambiguous, as in cancelling a recording. */
  keepLabel?: string;
  look?: 'danger' | 'primary';
  onConfirm(): void;
  onClose(): void;
}

/** A question with two answers. It stays open until its parent unmounts it. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  keepLabel,
  look = 'danger',
  onConfirm,
  onClose,
}: Props) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button look={look} label={confirmLabel} onPress={onConfirm} />
          <Button look="secondary" label={keepLabel ?? t('cancel')} onPress={onClose} />
        </>
      }
    >
      <Text color={colors.dim}>{message}</Text>
    </Sheet>
  );
}
