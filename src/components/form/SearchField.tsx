import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { themedStyles, useTheme } from '@/design/theme';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/design/tokens';
import { useLocale } from '@/i18n/LocaleProvider';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { useInputText } from './inputText';
import type { InputComponent } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
  Input?: InputComponent;
  testID: string;
}

export function SearchField({
  label,
  value,
  onChange,
  Input = TextInput,
  testID,
}: SearchFieldProps): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  const text = useInputText(value, onChange);
  const { isCramped } = useTheme();
  return (
    <View style={styles.box}>
      <Icon name="search" color="faint" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={isCramped ? t('common.search') : label}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        testID={testID}
        style={[styles.input, text.style]}
        {...text.props}
      />
      {value !== '' && (
        <IconButton icon="close" label={t('common.clearSearch')} onPress={() => onChange('')} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACE.sm,
    borderRadius: RADIUS.large,
    backgroundColor: colors.tint,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.large,
  },
}));
