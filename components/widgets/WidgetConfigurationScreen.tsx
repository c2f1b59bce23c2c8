import { FlashList } from '@shopify/flash-list';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ThemeScope } from '@/components/themes/ThemeScope';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { useContentPadding } from '@/hooks/useContentPadding';
import type { WidgetSnapshot } from '@/models/widgetSnapshot';

import { WidgetStoryChoice } from './WidgetStoryChoice';

export interface WidgetConfiguration {
  snapshot: WidgetSnapshot | null;
  storyId: string | null;
}

interface WidgetConfigurationScreenProps {
  loadConfiguration: () => Promise<WidgetConfiguration>;
  saveStoryId: (storyId: string) => Promise<void>;
  onCancel: () => void;
}

/** Replaces `Screen`, whose animated background needs the services and the router. */
function PlainScreen({ children }: PropsWithChildren): ReactNode {
  return <View style={useStyles().screen}>{children}</View>;
}

/** Android's story picker for one Story Progress widget. */
export function WidgetConfigurationScreen({
  loadConfiguration,
  saveStoryId,
  onCancel,
}: WidgetConfigurationScreenProps): ReactNode {
  const { t } = useTranslation();
  const padding = useContentPadding();
  const query = useQuery({ queryKey: ['widgetConfiguration'], queryFn: loadConfiguration });
  const { mutate: selectStory, isError } = useMutation({
    mutationFn: saveStoryId,
    // A double tap must not write the same file twice at once.
    scope: { id: 'widgetConfiguration' },
    meta: { hasInlineError: true },
  });

  return (
    <ThemeScope themeId={query.data?.snapshot?.themeId ?? 'classic'}>
      <PlainScreen>
        <ScreenHeader title={t('widgets.story.pickerTitle')} backIcon="close" onBack={onCancel} />
        {isError && (
          <View style={{ ...padding, paddingBottom: spacing.md }}>
            <Banner
              icon="alert-circle-outline"
              tone="danger"
              title={t('widgets.story.saveError')}
            />
          </View>
        )}
        <QueryContent query={query}>
          {({ snapshot, storyId }) =>
            snapshot?.stories.length ? (
              <FlashList
                data={snapshot.stories}
                keyExtractor={({ id }) => id}
                contentContainerStyle={padding}
                renderItem={({ item }) => (
                  <WidgetStoryChoice
                    story={item}
                    stories={snapshot.stories}
                    selectedStoryId={storyId}
                    onSelect={selectStory}
                  />
                )}
              />
            ) : (
              <EmptyState
                icon="git-commit-outline"
                title={t('widgets.story.emptyTitle')}
                message={t('widgets.story.emptyMessage')}
              >
                <Button label={t('common.done')} onPress={onCancel} />
              </EmptyState>
            )
          }
        </QueryContent>
      </PlainScreen>
    </ThemeScope>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  screen: { flex: 1, backgroundColor: palette.background },
}));
