import Star from 'lucide-react-native/icons/star';
import type { ComponentProps } from 'react';
import { colors } from '../theme';
import { IconButton } from './IconButton';

type Props = Omit<ComponentProps<typeof IconButton>, 'icon'> & { lit: boolean };

export function StarButton({ lit, ...rest }: Props) {
  return (
    <IconButton
      aria-checked={rest.role === 'switch' ? lit : undefined}
      icon={Star}
      filled={lit}
      color={lit ? colors.ember : colors.text}
      {...rest}
    />
  );
}
