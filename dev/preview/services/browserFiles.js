export function decodeBlob(base64, type) {
  const bytes = Uint8Array.from(atob(base64), character =>
    character.charCodeAt(0),
  );
  return new Blob([bytes], {type});
}

export function encodeBlob(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Opens the browser's file chooser. Resolves the File, or null on cancel. */
export function chooseFile(accept) {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
    });
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/** Resolves the image at `url` as an upright base64 JPEG on white. */
export async function renderJpeg(
  url,
  {maxDimension = Infinity, quality = 0.92} = {},
) {
  const image = Object.assign(new Image(), {src: url});
  await image.decode();
  const scale = Math.min(1, maxDimension / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(image.width * scale);
  canvas.height = Math.round(image.height * scale);
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', quality).split(',')[1];
}
