import {AppText} from '../../components/AppText';
import {useOpenUrl} from '../../hooks/useOpenUrl';

export function LegalNotice({termsUrl, privacyUrl}: {termsUrl: string | null; privacyUrl: string | null}) {
  const openUrl = useOpenUrl();
  const renderLink = (label: string, url: string | null) =>
    url && (
      <AppText role="link" variant="captionBold" color="textAccent" onPress={() => openUrl(url)}>
        {label}
      </AppText>
    );
  return termsUrl || privacyUrl ? (
    <AppText variant="caption" color="textMuted" align="center">
      By continuing you accept the {renderLink('Terms', termsUrl)}
      {termsUrl && privacyUrl && ' and '}
      {renderLink('Privacy Policy', privacyUrl)}.
    </AppText>
  ) : null;
}
