import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {getFileId} from '../../../domain/api/files';
import {sponsorProfileSchema, type Sponsor} from '../../../domain/api/sponsors';
import {AppText} from '../../components/AppText';
import {FormField} from '../../components/form/FormField';
import {ImageField} from '../../components/form/ImageField';
import {TextField} from '../../components/form/TextField';

export function useSponsorProfileForm(sponsor?: Sponsor) {
  return useForm({
    resolver: zodResolver(sponsorProfileSchema),
    defaultValues: {
      name: sponsor?.name ?? '',
      logoFileId: getFileId(sponsor?.logoUrl),
      websiteUrl: sponsor?.websiteUrl ?? '',
    },
  });
}

export function SponsorProfileFields({
  form,
  isOrganizer,
}: {
  form: ReturnType<typeof useSponsorProfileForm>;
  isOrganizer?: boolean;
}) {
  return (
    <>
      <FormField form={form} name="name">
        {field => (
          <TextField
            {...field}
            label="Sponsor name"
            placeholder="Your business or family"
            autoCapitalize="words"
          />
        )}
      </FormField>
      <FormField form={form} name="logoFileId">
        {field => <ImageField {...field} isOptional label="Logo" aspectRatio={1.5} fit="contain" />}
      </FormField>
      <FormField form={form} name="websiteUrl">
        {field => (
          <TextField
            {...field}
            isOptional
            label="Website"
            placeholder="example.com"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      </FormField>
      <AppText variant="detail" color="textMuted">
        {`These show on the event page once ${isOrganizer ? 'you save' : 'the organizers accept'} them.`}
      </AppText>
    </>
  );
}
