export const sitesOf = doctor => [doctor.clinic, ...doctor.otherSites];

export const siteOf = (doctor, clinicId) =>
  sitesOf(doctor).find(({ id }) => id === clinicId) ?? doctor.clinic;

export const worksAt = (doctor, clinicId) => sitesOf(doctor).some(({ id }) => id === clinicId);
