import type {EventSummary} from '../../../domain/api/events';
import type {Sponsor, SponsorPackage} from '../../../domain/api/sponsors';
import {LeadListScreen} from '../../screens/Leads/LeadListScreen';
import {LeadScannerScreen} from '../../screens/Leads/LeadScannerScreen';
import {ManageSponsorsScreen} from '../../screens/Sponsors/ManageSponsorsScreen';
import {OfflineSponsorScreen} from '../../screens/Sponsors/OfflineSponsorScreen';
import {SponsorCheckoutScreen} from '../../screens/Sponsors/SponsorCheckoutScreen';
import {SponsorPackageEditorScreen} from '../../screens/Sponsors/SponsorPackageEditorScreen';
import {SponsorPackagesScreen} from '../../screens/Sponsors/SponsorPackagesScreen';
import {SponsorProfileScreen} from '../../screens/Sponsors/SponsorProfileScreen';
import {SponsorScreen} from '../../screens/Sponsors/SponsorScreen';
import {defineScreen} from '../types';

/** Without `sponsorId`, the screen uses the sponsor that the user represents. */
export interface SponsorParams {
  eventId: string;
  sponsorId?: string;
}

declare module '../types' {
  interface ScreenParams {
    SponsorPackages: {eventId: string};
    SponsorCheckout: {event: EventSummary; sponsorPackage: SponsorPackage};
    Sponsor: SponsorParams;
    SponsorProfile: {sponsor: Sponsor; isOrganizer: boolean};
    ManageSponsors: {eventId: string};
    SponsorPackageEditor: {event: EventSummary; sponsorPackage?: SponsorPackage};
    OfflineSponsor: {event: EventSummary; sponsorPackage: SponsorPackage};
    LeadScanner: SponsorParams;
    LeadList: SponsorParams;
  }
}

export const sponsorScreens = [
  defineScreen('SponsorPackages', SponsorPackagesScreen, {linkPath: 'events/:eventId/sponsor-packages'}),
  defineScreen('SponsorCheckout', SponsorCheckoutScreen),
  defineScreen('Sponsor', SponsorScreen, {linkPath: 'events/:eventId/sponsors/:sponsorId'}),
  defineScreen('SponsorProfile', SponsorProfileScreen),
  defineScreen('ManageSponsors', ManageSponsorsScreen, {linkPath: 'events/:eventId/manage/sponsors'}),
  defineScreen('SponsorPackageEditor', SponsorPackageEditorScreen),
  defineScreen('OfflineSponsor', OfflineSponsorScreen),
  defineScreen('LeadScanner', LeadScannerScreen),
  defineScreen('LeadList', LeadListScreen, {linkPath: 'events/:eventId/leads'}),
];
