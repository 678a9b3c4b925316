import type { ReactElement } from 'react';
import { View } from 'react-native';
// Unlike React Native's, this ScrollView scrolls sideways inside a bottom sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/hooks/useLocale';
import { useRecentMaterials } from '@/hooks/useRecentMaterials';
import { useWorkspace } from '@/hooks/useWorkspace';
import { type MaterialSuggestion, suggestMaterials } from '@/models/materialForm';
import { formatPrice } from '@/models/money';

interface MaterialSuggestionsProps {
  query: string;
  onPick: (suggestion: MaterialSuggestion) => void;
}

/** One row of constant height, so the sheet does not move while the name is typed. */
export function MaterialSuggestions({
  query,
  onPick,
}: MaterialSuggestionsProps): ReactElement | null {
  const recentMaterials = useRecentMaterials();
  const { currency } = useWorkspace();
  const locale = useLocale();
  if (recentMaterials.length === 0) return null;

  const suggestions = suggestMaterials(recentMaterials, query);
  if (suggestions.length === 0) {
    return (
      <View style={styles.noMatch}>
        <Text variant="detail" color="secondary">
          Not used lately. Once saved, it’s suggested here.
        </Text>
      </View>
    );
  }

  return (
    <View role="group" aria-label="Used before" style={styles.fullWidth}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.row}>
          {suggestions.map((suggestion) => (
            <Touchable
              key={suggestion.name}
              onPress={() => onPick(suggestion)}
              style={styles.suggestion}
            >
              <Text variant="detail" weight="semibold" color="primary" numberOfLines={1}>
                {suggestion.name}
              </Text>
              <Text variant="caption" color="secondary" numberOfLines={1}>
                {formatPrice(suggestion.unitPrice, currency, locale)}
                {suggestion.unit && ` / ${suggestion.unit}`}
              </Text>
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const ROW_HEIGHT = 52;
const SHEET_PADDING = 16;

const styles = StyleSheet.create((theme) => ({
  noMatch: { justifyContent: 'center', minHeight: ROW_HEIGHT },
  fullWidth: { marginHorizontal: -SHEET_PADDING },
  row: { flexDirection: 'row', gap: 8, paddingHorizontal: SHEET_PADDING },
  suggestion: {
    justifyContent: 'center',
    minHeight: ROW_HEIGHT,
    maxWidth: 280,
    paddingHorizontal: 12,
    borderRadius: theme.radius.input,
    backgroundColor: theme.colors.primaryTint,
  },
}));
