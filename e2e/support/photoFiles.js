// Builds image files for the photo picker. Chromium rasterizes and encodes them.

/** Rasterizes the SVG elements in `shapes` into a file for `FileChooser.setFiles`. */
export async function createImageFile(page, { width, height, shapes, format = 'png' }) {
  const mimeType = `image/${format}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`;
  const dataUrl = await page.evaluate(
    async ([svgText, type]) => {
      const image = new Image();
      image.src = `data:image/svg+xml,${encodeURIComponent(svgText)}`;
      await image.decode();
      const canvas = document.createElement('canvas');
      canvas.width = image.width;
      canvas.height = image.height;
      canvas.getContext('2d').drawImage(image, 0, 0);
      return canvas.toDataURL(type);
    },
    [svg, mimeType]
  );
  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
  return { name: `image.${format}`, mimeType, buffer };
}

/** Returns the JPEG `file` with an EXIF Orientation tag of `orientation` (1–8). */
export function addExifOrientation(file, orientation) {
  const exifSegment = Buffer.from(
    [
      'ffe1 0022', // APP1 marker and segment length
      '45786966 0000', // "Exif"
      '4d4d 002a 00000008', // big-endian TIFF header
      '0001', // entry count
      `0112 0003 00000001 000${orientation} 0000`, // Orientation: one SHORT
      '00000000' // no next directory
    ]
      .join('')
      .replaceAll(' ', ''),
    'hex'
  );
  const startMarker = file.buffer.subarray(0, 2);
  return { ...file, buffer: Buffer.concat([startMarker, exifSegment, file.buffer.subarray(2)]) };
}
