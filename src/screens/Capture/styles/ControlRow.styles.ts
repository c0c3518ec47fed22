import {
  artworkColors,
  createThemedStyles,
  radius,
  spacing,
} from '../../../theme';

const SHUTTER_SIZE = 72;

export const useStyles = createThemedStyles(({ colors }) => ({
  // The shutter row and the page actions have one height, so the pages above never move.
  row: {
    minHeight: SHUTTER_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  pageAction: { flex: 1 },
  sideButton: { flex: 1, maxWidth: 116, paddingHorizontal: 0 },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: 3,
    borderRadius: radius.full,
    borderColor: artworkColors.white,
  },
  disabledShutter: { borderColor: colors.borderStrong },
  shutterFill: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: artworkColors.white,
  },
  disabledShutterFill: { backgroundColor: colors.surfaceMuted },
}));
