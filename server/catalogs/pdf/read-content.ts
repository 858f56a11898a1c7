import {
  type Box,
  boxAround,
  centreOf,
  holds,
  intersection,
  type Point,
} from '../../../rules/boxes';
import type {Letter, PageContent} from './page-content';
import {listOf, type Pdfium} from './pdfium';

// Several times what the densest price list holds.
const MOST_LETTERS = 40_000;
const MOST_GRAPHICS = 1000;
// Anything thinner is a rule or a bullet.
const THINNEST_GRAPHIC = 24;

const OBJECT_TYPES = {path: 2, image: 3, shading: 4, form: 5};

/** From the file's coordinates to the image's pixels. */
type Projection = (x: number, y: number) => Point;

interface Graphic {
  isImage: boolean;
  box: Box;
}

/** Takes in the page's rotation and crop. */
function projectionOf(pdf: Pdfium, page: number, {w, h}: Box): Projection {
  // PDFium answers in whole pixels, so the axes are measured over a long way.
  const far = 100_000;
  function measure(pageX: number, pageY: number): Point {
    const [x, y] = pdf.integers((toX, toY) =>
      pdf.FPDF_PageToDevice(page, 0, 0, w, h, 0, pageX, pageY, toX, toY),
    );
    return {x, y};
  }
  const [origin, across, up] = [
    measure(0, 0),
    measure(far, 0),
    measure(0, far),
  ];
  const along = (axis: keyof Point, x: number, y: number): number =>
    origin[axis] +
    ((across[axis] - origin[axis]) * x + (up[axis] - origin[axis]) * y) / far;
  return (x, y) => ({x: along('x', x, y), y: along('y', x, y)});
}

const projectBox = (
  project: Projection,
  [x1 = 0, y1 = 0, x2 = 0, y2 = 0]: number[],
): Box =>
  boxAround([
    project(x1, y1),
    project(x1, y2),
    project(x2, y1),
    project(x2, y2),
  ]);

function readLetters(pdf: Pdfium, page: number, project: Projection): Letter[] {
  const text = pdf.FPDFText_LoadPage(page);
  const count = Math.min(pdf.FPDFText_CountChars(text), MOST_LETTERS);
  const letters: Letter[] = [];
  let startsRun = false;
  for (let index = 0; index < count; index++) {
    const isGuessedSpace = pdf.FPDFText_IsGenerated(text, index) === 1;
    if (!isGuessedSpace) {
      letters.push({
        text:
          pdf.FPDFText_IsHyphen(text, index) === 1
            ? '-'
            : String.fromCharCode(pdf.FPDFText_GetUnicode(text, index)),
        box: projectBox(
          project,
          pdf.floats(to => pdf.FPDFText_GetLooseCharBox(text, index, to)),
        ),
        startsRun,
      });
    }
    startsRun = isGuessedSpace;
  }
  pdf.FPDFText_ClosePage(text);
  return letters;
}

/** A layout program crops a photo by clipping it, so the photo's own bounds can be far larger. */
function visibleBox(pdf: Pdfium, object: number, project: Projection): Box {
  const clip = pdf.FPDFPageObj_GetClipPath(object);
  const outlines = listOf(pdf.FPDFClipPath_CountPaths(clip), path =>
    listOf(pdf.FPDFClipPath_CountPathSegments(clip, path), index => {
      const segment = pdf.FPDFClipPath_GetPathSegment(clip, path, index);
      const [x, y] = pdf.floats((toX, toY) =>
        pdf.FPDFPathSegment_GetPoint(segment, toX, toY),
      );
      return project(x, y);
    }),
  );
  const bounds = pdf.floats((left, bottom, right, top) =>
    pdf.FPDFPageObj_GetBounds(object, left, bottom, right, top),
  );
  return outlines
    .filter(points => points.length > 0)
    .map(boxAround)
    .reduce(intersection, projectBox(project, bounds));
}

function graphicsOf(
  pdf: Pdfium,
  object: number,
  project: Projection,
  frame: Box,
): Graphic[] {
  const type = pdf.FPDFPageObj_GetType(object);
  if (!Object.values(OBJECT_TYPES).includes(type)) {
    return [];
  }
  const box = intersection(frame, visibleBox(pdf, object, project));
  if (!(Math.min(box.w, box.h) >= THINNEST_GRAPHIC)) {
    return [];
  }
  if (type !== OBJECT_TYPES.form) {
    return [{isImage: type === OBJECT_TYPES.image, box}];
  }
  const [a, b, c, d, e, f] = pdf.floats(to =>
    pdf.FPDFPageObj_GetMatrix(object, to),
  );
  const inner: Projection = (x, y) =>
    project(a * x + c * y + e, b * x + d * y + f);
  return listOf(pdf.FPDFFormObj_CountObjects(object), index =>
    graphicsOf(pdf, pdf.FPDFFormObj_GetObject(object, index), inner, box),
  ).flat();
}

export function readContent(
  pdf: Pdfium,
  page: number,
  width: number,
  height: number,
): PageContent {
  const frame = {x: 0, y: 0, w: width, h: height};
  const project = projectionOf(pdf, page, frame);
  const graphics = listOf(pdf.FPDFPage_CountObjects(page), index =>
    graphicsOf(pdf, pdf.FPDFPage_GetObject(page, index), project, frame),
  ).flat();
  const boxesOf = (areImages: boolean): Box[] =>
    graphics
      .filter(({isImage}) => isImage === areImages)
      .slice(0, MOST_GRAPHICS)
      .map(({box}) => box);
  return {
    width,
    height,
    // Text beyond the crop, such as the other half of a spread, is not on this page.
    letters: readLetters(pdf, page, project).filter(({box}) =>
      holds(frame, centreOf(box)),
    ),
    images: boxesOf(true),
    shapes: boxesOf(false),
  };
}
