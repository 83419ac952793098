mod classify;
mod guard;
mod properties;
mod resolve_maps;
mod resolve_posts;
mod share_text;
mod support;
