import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { RunningTimerBar } from '@/components/RunningTimerBar';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

/** A longer title is shortened first when the tabs do not fit. */
const MAX_SHORT_TITLE_LENGTH = 10;

type OutlinedName<Name> = Name extends `${infer Base}-outline` ? Base & IconName : never;

export function createTabOptions(
  title: string,
  icon: OutlinedName<IconName>,
): BottomTabNavigationOptions {
  return {
    title,
    headerShown: false,
    freezeOnBlur: true,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={23}
        color={focused ? 'primary' : 'secondary'}
      />
    ),
  };
}

/** Gives each tab the width that its title needs, so seven fit a narrow phone. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  return (
    <View>
      <RunningTimerBar />
      <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <View role="tablist" style={styles.tabs}>
          {state.routes.map((route, index) => {
            const { title = '', tabBarIcon } = descriptors[route.key]?.options ?? {};
            const isSelected = index === state.index;
            return (
              <Touchable
                key={route.key}
                role="tab"
                aria-label={title}
                aria-selected={isSelected}
                onPress={() => {
                  navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                  navigation.navigate(route.name, route.params);
                }}
                style={[styles.tab, title.length > MAX_SHORT_TITLE_LENGTH && styles.longTab]}
              >
                {tabBarIcon?.({ focused: isSelected, color: '', size: 0 })}
                <Text
                  variant="caption"
                  weight="semibold"
                  color={isSelected ? 'primary' : 'secondary'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.2}
                  style={styles.title}
                >
                  {title}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  tabs: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: theme.maxContentWidth,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    maxWidth: '26%',
    minWidth: 40,
    paddingHorizontal: 1,
    paddingVertical: 7,
  },
  longTab: { flexShrink: 100_000 },
  title: { maxWidth: '100%', fontSize: 11, letterSpacing: -0.1 },
}));
