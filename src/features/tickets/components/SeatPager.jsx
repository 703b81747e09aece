import { formatTicketCode } from '@lapel/functions/shared/tickets/registration';
import { useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { IconButton, Inline, KeepAwake, QrCode } from '../../../components';
import { radius, space, themedStyles } from '../../../theme';
import { getSeatStatus } from '../services/labels';
import TicketCard from './TicketCard';

const MAX_QR_SIZE = 300;

/** One page for each seat of a live `registration`, so a scanner never sees two codes at once. */
export default function SeatPager({ registration }) {
  const styles = useStyles();
  const { width: pageWidth } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef(null);
  const [pageIndex, setPageIndex] = useState(0);
  const { seats, eventId } = registration;
  const qrSize = Math.min(MAX_QR_SIZE, pageWidth - 4 * space.gutter);

  function scrollToPage(index) {
    scrollView.current.scrollTo({ x: index * pageWidth, animated: !isMotionReduced });
  }

  function renderSeat(seat, index) {
    const seatLabel = seats.length === 1 ? 'Ticket' : `Ticket ${index + 1} of ${seats.length}`;
    return (
      <View
        key={seat.token}
        aria-hidden={index !== pageIndex}
        style={[styles.page, { width: pageWidth }]}
      >
        <TicketCard
          registration={registration}
          seatLabel={seatLabel}
          status={getSeatStatus(registration, seat)}
        >
          <QrCode
            value={formatTicketCode(eventId, seat.token)}
            size={qrSize}
            label={`${seatLabel} QR code`}
          />
        </TicketCard>
      </View>
    );
  }

  return (
    <View style={styles.pager}>
      <KeepAwake />
      <ScrollView
        ref={scrollView}
        horizontal
        pagingEnabled
        tabIndex={0}
        scrollEnabled={seats.length > 1}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / pageWidth))
        }
      >
        {seats.map(renderSeat)}
      </ScrollView>
      {seats.length > 1 && (
        <Inline justify="center" gap="sm">
          <IconButton
            icon="chevron-back"
            label="Previous ticket"
            disabled={pageIndex <= 0}
            onPress={() => scrollToPage(pageIndex - 1)}
          />
          {seats.map(({ token }, index) => (
            <View key={token} style={[styles.dot, index === pageIndex && styles.activeDot]} />
          ))}
          <IconButton
            icon="chevron-forward"
            label="Next ticket"
            disabled={pageIndex >= seats.length - 1}
            onPress={() => scrollToPage(pageIndex + 1)}
          />
        </Inline>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  pager: { marginHorizontal: -space.gutter },
  page: { paddingHorizontal: space.gutter },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.border },
  activeDot: { backgroundColor: colors.accent },
}));
