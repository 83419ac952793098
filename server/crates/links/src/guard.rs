//! The rules that keep a forwarded link from making the server contact anything but the supported
//! public services.

use std::net::{IpAddr, Ipv4Addr, Ipv6Addr};

use url::Url;

const ALLOWED_HOSTS: [&str; 22] = [
    "api.openstreetmap.org",
    "app.goo.gl",
    "consent.google.com",
    "consent.youtube.com",
    "g.co",
    "goo.gl",
    "google.com",
    "instagram.com",
    "m.tiktok.com",
    "maps.app.goo.gl",
    "maps.apple",
    "maps.apple.com",
    "maps.google.com",
    "share.google",
    "vm.tiktok.com",
    "vt.tiktok.com",
    "waze.com",
    "www.google.com",
    "www.instagram.com",
    "www.tiktok.com",
    "www.waze.com",
    "www.youtube.com",
];

/// The IANA special-purpose ranges, multicast and reserved space, as address and prefix length.
const NON_PUBLIC_IPV4_RANGES: [([u8; 4], u32); 14] = [
    ([0, 0, 0, 0], 8),
    ([10, 0, 0, 0], 8),
    ([100, 64, 0, 0], 10),
    ([127, 0, 0, 0], 8),
    ([169, 254, 0, 0], 16),
    ([172, 16, 0, 0], 12),
    ([192, 0, 0, 0], 24),
    ([192, 0, 2, 0], 24),
    ([192, 88, 99, 0], 24),
    ([192, 168, 0, 0], 16),
    ([198, 18, 0, 0], 15),
    ([198, 51, 100, 0], 24),
    ([203, 0, 113, 0], 24),
    ([224, 0, 0, 0], 3),
];

/// Whether `url` is https on the default port, without credentials, to an allow-listed host.
pub fn is_allowed_url(url: &Url) -> bool {
    url.scheme() == "https"
        && url.port().is_none()
        && url.username().is_empty()
        && url.password().is_none()
        && url
            .domain()
            .is_some_and(|domain| ALLOWED_HOSTS.contains(&domain))
}

/// Whether `address` is globally routable unicast.
pub fn is_public_address(address: IpAddr) -> bool {
    match address {
        IpAddr::V4(address) => is_public_ipv4(address),
        IpAddr::V6(address) => is_public_ipv6(address),
    }
}

fn is_public_ipv4(address: Ipv4Addr) -> bool {
    NON_PUBLIC_IPV4_RANGES
        .iter()
        .all(|&(network, prefix_length)| {
            (address.to_bits() ^ u32::from_be_bytes(network)) >> (32 - prefix_length) != 0
        })
}

fn is_public_ipv6(address: Ipv6Addr) -> bool {
    match address.segments() {
        // IPv4-mapped, NAT64 and 6to4 addresses reach the IPv4 address that they embed.
        [0, 0, 0, 0, 0, 0xffff, high, low]
        | [0x64, 0xff9b, 0, 0, 0, 0, high, low]
        | [0x2002, high, low, ..] => {
            is_public_ipv4(Ipv4Addr::from_bits(u32::from(high) << 16 | u32::from(low)))
        }
        // Protocol assignments (Teredo among them) and documentation.
        [0x2001, 0..=0x1ff | 0xdb8, ..] | [0x3fff, 0..=0xfff, ..] => false,
        [first, ..] => (0x2000..=0x3fff).contains(&first),
    }
}
