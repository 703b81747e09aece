export const SLIDES_HEADING = 'Slide 1: why bus lanes';

/** Answers requests for the sample's presentations inside the browser, so none reaches a network. */
export function serveSlides(page) {
  const body = `<html lang="en"><title>Slides</title>
    <body style="margin: 0; padding: 24px; background: white; font-family: sans-serif">
    <main><h1>${SLIDES_HEADING}</h1></main>`;
  return page.route('https://slides.example/**', (route) =>
    route.fulfill({ contentType: 'text/html', body }),
  );
}
