import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_FIXED_FONT_SCALE, spacingScale } from '../theme';
import { IconButton } from './IconButton';
import { FramedTextInput } from './InputFrame';

const MAX_SEARCH_LENGTH = 100;

type Props = { placeholder: string; onChangeText: (text: string) => void; autoFocus?: boolean };

/** Rendered above a list; includes its horizontal margins. Pair it with `useSearchText`. */
export function SearchField({ placeholder, onChangeText, autoFocus }: Props): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const changeText = (newText: string): void => {
    setText(newText);
    onChangeText(newText);
  };

  return (
    <View style={styles.field}>
      <FramedTextInput
        role="searchbox"
        aria-label={placeholder}
        icon={Search}
        placeholder={placeholder}
        value={text}
        onChangeText={changeText}
        autoFocus={autoFocus}
        selectTextOnFocus
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        maxLength={MAX_SEARCH_LENGTH}
        trailing={
          text ? (
            <View style={styles.clearButton}>
              <IconButton
                icon={X}
                color="secondaryText"
                label={t('common.clearSearch')}
                onPress={() => changeText('')}
              />
            </View>
          ) : null
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacingScale.lg, paddingBottom: spacingScale.sm },
  clearButton: { marginRight: -spacingScale.md },
});
