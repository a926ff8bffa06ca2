import sharp from 'sharp';

const GAP = 12;

/** Writes the images at `imagePaths`, each scaled to `size`, side by side to `outputPath`. */
export async function writeContactSheet(
  imagePaths: string[],
  size: { width: number; height: number },
  outputPath: string,
) {
  const images = await Promise.all(
    imagePaths.map(async (imagePath, index) => ({
      input: await sharp(imagePath).resize(size).toBuffer(),
      left: GAP + index * (size.width + GAP),
      top: GAP,
    })),
  );
  const width = GAP + images.length * (size.width + GAP);
  await sharp({ create: { width, height: size.height + 2 * GAP, channels: 3, background: '#808080' } })
    .composite(images)
    .toFile(outputPath);
}
