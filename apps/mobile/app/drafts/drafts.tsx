import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DraftItem } from '@/components/drafts/draft-item';
import { DraftWarnings, NoDrafts } from '@/components/drafts/draft-states';
import { useDiscard } from '@/components/drafts/use-discard';
import { IconButton, Label, Page, Stack, Waiting } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useAppSelector } from '@/hooks/use-store';
import { selectReviews } from '@/src/store/selectors/drafts';

export function DraftsPage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const discard = useDiscard();
  const reviews = useAppSelector(selectReviews);
  const synced = useAppSelector(({ replica }) => replica.complete);

  return (
    <Page
      fixed={reviews.length > 0}
      title={t('places.Drafts')}
      actions={
        <IconButton
          icon="options-outline"
          label={t('places.DraftSettings')}
          onPress={() => navigation.navigate('DraftSettings')}
        />
      }
    >
      {reviews.length === 0 ? (
        <NoDrafts />
      ) : !synced ? (
        <Waiting message={t('common.loading')} />
      ) : (
        <FlashList
          data={reviews}
          keyExtractor={({ draft }) => draft.id}
          // A new or restored draft at the top must come into view.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <Stack style={styles.item}>
              <DraftWarnings />
              <Label variant="detail" tone="secondary">
                {t('drafts.untilApproved')}
              </Label>
            </Stack>
          }
          renderItem={({ item }) => (
            <View style={styles.item}>
              <DraftItem review={item} onDiscard={() => void discard(item.draft)} />
            </View>
          )}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.xl },
  item: { paddingBottom: SPACE.md },
});
