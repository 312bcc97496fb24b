import type { Newsroom } from "../city/city";
import type { Story } from "./story";

/** A story as either kind of newsroom gives it, before cleaning. */
export type Entry = {
  id: string;
  /** WordPress's id for the post: the API's own, or the `?p=` in a feed item's guid or link. */
  postId?: string;
  /** A feed item's guid or Atom id, when it has one. */
  guid?: string;
  /** Plain text, and empty when the story has none. */
  title: string;
  url: string;
  /** What relative addresses in the body are resolved against, when that is not `url`. */
  baseUrl?: string;
  author?: string;
  published?: number;
  html: string;
  summaryHtml?: string;
  /** Candidates for the lead picture, best first. */
  images: string[];
  /** A small copy of the lead picture, for cards and widgets. */
  thumbnail?: string;
  /** The lead picture's caption and credit. */
  imageCaptionHtml?: string;
  imageAlt?: string;
  /** Plain text. */
  subtitle?: string;
  /** Set for a paid story; the list is empty when its sponsors are not named. */
  sponsors?: string[];
  /** Funds that underwrite the reporting, which is still news. */
  underwriters?: string[];
  /** Plain text, in the newsroom's order. A feed lists its tags here too, after its categories. */
  categories?: string[];
  /** The ids of a post's categories, tags and own sponsors, which the site's lists give names to. */
  termIds?: number[];
  /** Corrections that the newsroom keeps outside the body. */
  correctionsHtml?: string[];
  /** The source gave a summary in place of the story. */
  summaryOnly?: boolean;
  revision?: string;
};

export type ParseContext = {
  newsroom: Newsroom;
  now: number;
  /** Saved stories, so that one without a usable date keeps the date it was first seen. */
  savedStories?: Map<string, Story>;
  onProblem?: (message: string) => void;
  onImageRefused?: (host: string) => void;
};
