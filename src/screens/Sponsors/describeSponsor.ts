import type {Sponsor} from '../../../domain/api/sponsors';
import type {BannerProps} from '../../components/Banner';
import type {ChipProps} from '../../components/Chip';
import {FAILED_REFUND_CHIP} from '../../components/statusChips';

const REVIEW_CHIPS: Record<Sponsor['reviewStatus'], ChipProps> = {
  pending: {label: 'In review', tone: 'warning'},
  accepted: {label: 'Live', tone: 'success'},
  declined: {label: 'Needs a change', tone: 'danger'},
};

export function getSponsorChip({status, reviewStatus, hasFailedRefund}: Sponsor): ChipProps {
  if (hasFailedRefund) {
    return FAILED_REFUND_CHIP;
  }
  return status === 'refunded' ? {label: 'Refunded'} : REVIEW_CHIPS[reviewStatus];
}

export function getSponsorBanner(sponsor: Sponsor, isOrganizer: boolean): BannerProps | null {
  if (sponsor.hasFailedRefund) {
    return {
      tone: 'danger',
      message: 'The card refund failed. Try it again under your organization’s Payouts.',
    };
  }
  if (sponsor.status === 'refunded' || sponsor.reviewStatus === 'accepted') {
    return null;
  }
  const listingText = sponsor.isListed
    ? 'The event page still shows the earlier profile.'
    : 'It isn’t on the event page.';
  if (sponsor.reviewStatus === 'declined') {
    return {
      tone: 'warning',
      message: `This profile needs a change. ${listingText}${sponsor.reviewNote && `\n“${sponsor.reviewNote}”`}`,
    };
  }
  return {
    message: `This profile is waiting for ${isOrganizer ? 'your' : 'the organizers’'} review. ${listingText}`,
  };
}

export function formatWebsiteUrl(url: string): string {
  return url.replace(/^https?:\/\/|\/$/gi, '');
}
