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
  onConfirm(): void;
  onClose(): void;
}

/** Asks before something is removed or ended. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  keepLabel,
  onConfirm,
  onClose,
}: Props) {
  const { t } = useTranslation();
  function confirm() {
    onClose();
    onConfirm();
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button look="danger" label={confirmLabel} onPress={confirm} />
          <Button look="secondary" label={keepLabel ?? t('cancel')} onPress={onClose} />
        </>
      }
    >
      <Text color={colors.dim}>{message}</Text>
    </Sheet>
  );
}
