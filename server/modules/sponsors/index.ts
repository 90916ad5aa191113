export const sponsorsModule: ServerModule = {
  routes,
  resources: {sponsor: selectSponsorScope, sponsorPackage: createEventResourceQuery('sponsor_packages')},
  claimHandlers: {sponsor: claimRep},
  paymentHandlers: {sponsorship: sponsorPaymentHandler},
};
