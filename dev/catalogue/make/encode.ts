import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { withScratchFolder } from './scratch';
import { SAMPLE_RATE } from './speech/flite';
import type { Narration } from './speech/narrate';

const FRAME_RATE = 20;
const LOOP_FRAMES = 8 * FRAME_RATE;
const KEYFRAME_INTERVAL = 4 * FRAME_RATE;

const COMPOSE_SCENE = [
  '[0]format=gbrp,gblur=sigma=5:steps=3[backdrop];',
  '[backdrop][1]overlay=format=rgb:alpha=premultiplied,',
  'scale=out_color_matrix=bt709:flags=accurate_rnd,format=yuv420p',
].join('');

export interface Scene {
  backdrop: string;
  /** Draws the frame at `phase`, which goes from 0 to 1 over one loop of the motion. */
  foreground: (phase: number) => string;
}

export function encodePortrait(svg: string, jpegFile: string): void {
  withScratchFolder((folder) => {
    const svgFile = join(folder, 'portrait.svg');
    writeFileSync(svgFile, svg);
    ffmpeg([
      ['-i', svgFile],
      ['-q:v', '2', jpegFile],
    ]);
  });
}

export function encodePoster(videoFile: string, jpegFile: string): void {
  ffmpeg([
    ['-i', videoFile],
    // JPEG has another colour matrix than the video; passing through RGB converts it.
    ['-vf', 'scale=flags=accurate_rnd+full_chroma_int,format=rgb24'],
    ['-pix_fmt', 'yuvj420p', '-frames:v', '1', '-q:v', '6', jpegFile],
  ]);
}

/** Encodes one short loop of the scene, and repeats it for as long as the narration runs. */
export function encodeVideo(scene: Scene, narration: Narration, videoFile: string): void {
  withScratchFolder((folder) => {
    const loopFile = encodeLoop(scene, folder);
    const speechFile = join(folder, 'speech.pcm');
    writeFileSync(speechFile, narration.samples);
    ffmpeg([
      ['-stream_loop', '-1', '-i', loopFile],
      ['-f', 's16le', '-ar', `${SAMPLE_RATE}`, '-ac', '1', '-i', speechFile],
      ['-c:v', 'copy'],
      ['-af', 'loudnorm=I=-18', '-ar', `${SAMPLE_RATE}`, '-c:a', 'aac', '-b:a', '26k'],
      ['-t', `${narration.durationSec}`, '-movflags', '+faststart', videoFile],
    ]);
  });
}

function encodeLoop(scene: Scene, folder: string): string {
  const backdropFile = join(folder, 'backdrop.svg');
  const loopFile = join(folder, 'loop.mp4');
  writeFileSync(backdropFile, scene.backdrop);
  for (let frame = 0; frame < LOOP_FRAMES; frame += 1) {
    writeFileSync(join(folder, `frame-${frame}.svg`), scene.foreground(frame / LOOP_FRAMES));
  }
  ffmpeg([
    ['-framerate', `${FRAME_RATE}`, '-i', backdropFile],
    ['-framerate', `${FRAME_RATE}`, '-i', join(folder, 'frame-%d.svg')],
    ['-filter_complex', COMPOSE_SCENE],
    ['-c:v', 'libx264', '-preset', 'veryslow', '-crf', '34', '-g', `${KEYFRAME_INTERVAL}`],
    ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
    [loopFile],
  ]);
  return loopFile;
}

function ffmpeg(options: string[][]): void {
  execFileSync('ffmpeg', ['-y', '-loglevel', 'error', ...options.flat()]);
}
