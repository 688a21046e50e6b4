import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, space } from '../theme';
import { BrandMark } from './BrandMark';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { Pinned, Text } from './Text';

interface Props {
  /** Without one, the children fill the bar, as a search field does. */
  title?: string;
  /** Tabs show the mark; every other screen has a back button. */
  leading?: 'back' | 'mark';
  children?: ReactNode;
}

export function BackButton(appearance: Pick<ComponentProps<typeof IconButton>, 'look' | 'style'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      label={t('back')}
      onPress={() => navigation.goBack()}
      {...appearance}
    />
  );
}

export function TopBar({ title, leading = 'back', children }: Props) {
  return (
    <Pinned>
      <Row style={styles.bar}>
        {leading === 'back' ? <BackButton /> : <BrandMark size={32} />}
        {title !== undefined && (
          <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
        )}
        {children}
      </Row>
    </Pinned>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 61,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.outline,
  },
  title: { flex: 1, marginLeft: space.xs },
});
