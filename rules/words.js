// "1 day", "2,000 rows"
export const counted = (count, thing) =>
  `${count.toLocaleString('en-US')} ${thing}${count === 1 ? '' : 's'}`;

export const clinicPlace = (name, address) => [name, address].filter(Boolean).join(', ');
