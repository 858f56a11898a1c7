/**
 * The page in which a tablet's web view plays a video. The server has it for
 * streaming, and the tablet writes it beside a stored video for playing offline.
 * `source` is a path that we made from a media id, never a user's text.
 */
export const playerPage = (source: string): string => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Video</title>
<style>html, body, video {display: block; width: 100%; height: 100%; margin: 0; background: black}</style>
<video src="${source}" controls controlslist="nodownload" autoplay playsinline></video>
</html>`;
