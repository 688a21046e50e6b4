import { MAX_SEARCH_LENGTH } from '@afterglow/core/api/fields';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { colors, fonts, PINNED_TEXT_SCALE, radius, space, TOUCH_TARGET } from '../theme';
import { IconButton } from './IconButton';
import { Row } from './layout';

interface Props {
  label: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({ label, value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Row grow style={styles.pill}>
      <Search size={18} color={colors.dim} />
      <TextInput
        autoFocus
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        selectionColor={colors.ember}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        keyboardAppearance="dark"
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={PINNED_TEXT_SCALE}
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton look="bare" icon={X} label={t('clearSearch')} onPress={() => onChange('')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { paddingLeft: space.gutter, borderRadius: radius.pill, backgroundColor: colors.field },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: fonts.medium,
    fontSize: 16,
  },
});
