import type {Scanning} from '../../scanning';
import {CodeCamera} from './CodeCamera';
import {Handheld} from './Handheld';
import {signal} from './signal';

export const scanning: Scanning = {Camera: CodeCamera, Handheld, signal};
