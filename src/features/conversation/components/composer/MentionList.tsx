import Bot from 'lucide-react-native/icons/bot';
import FileText from 'lucide-react-native/icons/file-text';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Banner, hairline, Icon, makeStyles, radius, space, Tappable, TARGET, Text } from '@/ui';

import { useChatContext } from '../../hooks/use-chat-context';
import { useMentionCandidates, type MentionCandidate } from '../../hooks/use-mention-candidates';
import { filterMentions } from '../../model/mentions';

const ICONS = { agent: Bot, toolServer: Wrench, note: FileText };

/** Half of the fourth row shows that the list scrolls. */
const VISIBLE_ROW_COUNT = 3.5;

export function MentionList({
  query,
  onSelect,
}: {
  query: string;
  onSelect: (name: string) => void;
}) {
  const { t } = useTranslation('conversation');
  const styles = useStyles();
  const { chatId } = useChatContext();
  const matches = filterMentions(useMentionCandidates(chatId), query);
  const [error, setError] = useState<string>();
  if (matches.length === 0) return null;

  function handlePress({ name, addToChat }: MentionCandidate) {
    const addError = addToChat();
    if (addError) setError(addError);
    else onSelect(name);
  }

  return (
    <View role="group" aria-label={t('mention.label')} style={styles.frame}>
      {!!error && <Banner title={error} />}
      <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
        {matches.map((match) => (
          <Tappable
            key={match.key}
            feedback="fill"
            onPress={() => handlePress(match)}
            style={styles.row}
          >
            <Icon icon={ICONS[match.kind]} size={16} />
            <Text variant="label" strong numberOfLines={1} style={styles.name}>
              {match.name}
            </Text>
            <Text variant="caption" tone="subtle" numberOfLines={1} style={styles.kind}>
              {[t(`mention.${match.kind}`), match.serverName].filter(Boolean).join(' · ')}
            </Text>
          </Tappable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    flexShrink: 1,
    padding: space.xs,
    borderBottomWidth: hairline,
    borderColor: colors.border,
  },
  list: { maxHeight: TARGET * VISIBLE_ROW_COUNT },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.lg,
  },
  name: { flex: 1 },
  kind: { maxWidth: '40%' },
}));
