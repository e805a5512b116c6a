export const clinicPlace = (name, address) => [name, address].filter(Boolean).join(', ');
