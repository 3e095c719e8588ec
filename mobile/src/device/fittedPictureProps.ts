export type FittedPictureProps = { uri: string; label: string; onShown: () => void; onFailed: () => void };
