export const LICENCE_FIELDS = ['seedLicence', 'fertilizerLicence', 'pesticideLicence'] as const;
