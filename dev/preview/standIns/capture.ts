import type {View} from 'react-native';

/** A copy that looks the same away from the page's style sheets. */
function styledCopy(node: Node): Node {
  const copy = node.cloneNode();
  if (node instanceof HTMLElement && copy instanceof HTMLElement) {
    const style = getComputedStyle(node);
    for (const name of style)
      copy.style.setProperty(name, style.getPropertyValue(name));
    // A width rounded down would wrap a text's last word.
    if (node.firstChild instanceof Text)
      copy.style.width = copy.style.inlineSize = 'auto';
    copy.append(...[...node.childNodes].map(styledCopy));
  }
  return copy;
}

/** Has the browser itself draw the view, inside an SVG, so that its text is shaped as on the screen. */
export async function capture(view: View): Promise<ArrayBuffer> {
  const element = view as unknown as HTMLElement;
  const box = element.getBoundingClientRect();
  const [width, height] = [box.width, box.height].map(side =>
    Math.round(side * devicePixelRatio),
  );
  const markup = new XMLSerializer().serializeToString(styledCopy(element));
  const picture = new Image();
  picture.src = `data:image/svg+xml,${encodeURIComponent(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><foreignObject width="${box.width}" height="${box.height}" transform="scale(${devicePixelRatio})">${markup}</foreignObject></svg>`,
  )}`;
  await picture.decode();

  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(picture, 0, 0);
  return (await canvas.convertToBlob()).arrayBuffer();
}
