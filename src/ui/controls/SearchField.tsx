import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { startTransition, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../Icon';
import { hairline, radius, space } from '../theme/tokens';
import { makeStyles } from '../theme/use-theme';
import { IconButton } from './IconButton';
import { Input } from './Input';

/** It keeps its own text, so that typing never waits for the list that it filters. */
export function SearchField({
  label,
  onSearch,
}: {
  label: string;
  onSearch: (query: string) => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useState('');
  const change = (typed: string) => {
    setText(typed);
    startTransition(() => onSearch(typed.trim()));
  };
  return (
    <View style={styles.frame}>
      <Icon icon={Search} />
      <Input
        role="searchbox"
        verbatim
        label={label}
        placeholder={label}
        enterKeyHint="search"
        value={text}
        onChangeText={change}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton icon={X} size={16} label={t('clearSearch')} onPress={() => change('')} />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.md,
    borderWidth: hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  input: { flex: 1, minHeight: 46 },
}));
