import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {isPackageSoldOut, type SponsorPackage} from '../../../domain/api/sponsors';
import type {Currency} from '../../../domain/currencies';
import {formatShortMoney} from '../../../domain/money';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {Icon} from '../../components/Icon';
import {Column, Row} from '../../components/Layout';

export function PackageCard({
  sponsorPackage,
  currency,
  children,
}: {
  sponsorPackage: SponsorPackage;
  currency: Currency;
  children?: ReactNode;
}) {
  const {name, priceCents, quantity, soldCount, benefits, leadScanning} = sponsorPackage;
  const benefitLines = [
    ...benefits
      .split('\n')
      .map(line => line.replace(/^\s*[-*•]\s+/, '').trim())
      .filter(Boolean),
    ...(leadScanning ? ['Lead scanning for your reps'] : []),
  ];
  return (
    <Card variant="outlined">
      <Row align="flex-start">
        <Column grow gap="none">
          <AppText variant="heading">{name}</AppText>
          <AppText variant="headline" color="textAccent">
            {formatShortMoney(priceCents, currency)}
          </AppText>
        </Column>
        {quantity !== null &&
          (isPackageSoldOut(sponsorPackage) ? (
            <Chip label="Sold out" />
          ) : (
            <Chip tone="warning" label={`${quantity - soldCount} left`} />
          ))}
      </Row>
      {benefitLines.map((line, index) => (
        <Row key={index} gap="xs" align="flex-start">
          <Icon icon={Check} size={20} color="success" />
          <AppText grow variant="detail">
            {line}
          </AppText>
        </Row>
      ))}
      {children}
    </Card>
  );
}
