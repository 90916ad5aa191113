import {sponsorApi} from '../../api/sponsors';
import {EntityFormScreen} from '../../components/form/EntityFormScreen';
import type {ScreenProps} from '../../navigation/types';
import {SponsorProfileFields, useSponsorProfileForm} from './SponsorProfileFields';

export function SponsorProfileScreen({route}: ScreenProps<'SponsorProfile'>) {
  const {sponsor, isOrganizer} = route.params;
  const form = useSponsorProfileForm(sponsor);
  const {isDirty} = form.formState;
  const [updateProfile] = sponsorApi.useUpdateSponsorProfileMutation();
  return (
    <EntityFormScreen
      form={form}
      title="Sponsor profile"
      saveValues={async body => isDirty && (await updateProfile({params: {id: sponsor.id}, body}).unwrap())}>
      <SponsorProfileFields form={form} isOrganizer={isOrganizer} />
    </EntityFormScreen>
  );
}
