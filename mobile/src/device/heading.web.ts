export async function watchHeading(listener: (degrees: number) => void): Promise<() => void> {
  // Alpha turns anticlockwise, and is null where there is no compass.
  const hear = ({ alpha }: DeviceOrientationEvent) => alpha !== null && listener((360 - alpha) % 360);
  addEventListener("deviceorientationabsolute", hear);
  return () => removeEventListener("deviceorientationabsolute", hear);
}
