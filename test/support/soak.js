// `npm run soak` runs the same tests as `npm test`, at full size.
export const sized = ({ test, soak }) => (process.env.SOAK ? soak : test);

export const SEED = Number(process.env.SEED ?? 1);
