import type { Court } from "@paddlerack/core/courts/court";
import type { Review, ReviewFields } from "@paddlerack/core/courts/review";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Avatar, Button, Card, Pill, Skeleton, Text } from "@/components/ui";
import { space } from "@/constants/theme";
import { useMe } from "@/hooks/useMe";
import { useQueuedWrites } from "@/hooks/useQueuedWrites";
import { themedStyles } from "@/hooks/useTheme";
import { ratingText } from "@/lib/courtText";
import { formatDate } from "@/lib/dates";
import { useCourtReviewsInfiniteQuery } from "@/slices/courtEndpoints";
import { ReviewSheet } from "./ReviewSheet";
import { Stars } from "./Stars";

interface Props {
  court: Court;
  myReview: Review | null | undefined;
}

export function CourtReviews({ court, myReview }: Props): ReactNode {
  const styles = useStyles();
  const me = useMe();
  const [isWriting, setWriting] = useState(false);
  const list = useCourtReviewsInfiniteQuery(court.id);
  const unsent = useQueuedWrites(
    ({ url, failure }) => url === `/courts/${court.id}/reviews` && !failure,
  ).at(-1);
  const mine = unsent ? (unsent.body as ReviewFields) : (myReview ?? undefined);
  const others = list.data?.pages
    .flatMap(({ items }) => items)
    .filter(({ userId }) => userId !== me?.id);
  const badge = unsent ? "Pending sync" : myReview?.hidden ? "Hidden by a moderator" : undefined;

  return (
    <Card title="Reviews">
      <View style={styles.line}>
        {court.ratingCount > 0 && <Stars value={court.ratingAvg} size={18} />}
        <Text tone="secondary">{ratingText(court)}</Text>
      </View>
      <Button
        variant="tonal"
        icon="create-outline"
        label={mine ? "Edit your review" : "Write a review"}
        onPress={() => setWriting(true)}
      />
      {mine && me && (
        <ReviewRow
          {...mine}
          displayName={me.displayName}
          photoUrl={me.photoUrl}
          note="Your review"
          badge={badge}
        />
      )}
      {others?.map((review) => (
        <ReviewRow key={review.id} {...review} note={formatDate(review.updatedAt)} />
      ))}
      {!others && list.isFetching && court.ratingCount > 0 && <Skeleton count={1} height={64} />}
      {list.isError && !others && (
        <Button
          variant="plain"
          label="Couldn't load reviews. Retry"
          onPress={() => void list.refetch()}
        />
      )}
      {list.hasNextPage && (
        <Button
          variant="plain"
          label="More reviews"
          busy={list.isFetchingNextPage}
          onPress={() => void list.fetchNextPage()}
        />
      )}
      <ReviewSheet
        court={court}
        written={mine}
        open={isWriting}
        onClose={() => setWriting(false)}
      />
    </Card>
  );
}

interface RowProps extends ReviewFields, Pick<Review, "displayName" | "photoUrl"> {
  note: string;
  badge?: string;
}

function ReviewRow({ displayName, photoUrl, stars, text, note, badge }: RowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.review}>
      <Avatar name={displayName} photoUrl={photoUrl} size={36} />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={1}>
          {displayName}
        </Text>
        <View style={styles.line}>
          <Stars value={stars} />
          <Text variant="meta" tone="secondary">
            {note}
          </Text>
          {badge && <Pill tone="warning" label={badge} />}
        </View>
        {text ? <Text>{text}</Text> : null}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.sm },
  review: {
    flexDirection: "row",
    gap: space.md,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  words: { flex: 1, gap: space.xs },
}));
