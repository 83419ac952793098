//! The address that rate limits apply to.

use std::net::{IpAddr, Ipv6Addr};

use ipnet::IpNet;

/// The peer's address, or, when the peer is a trusted proxy, the last address in `X-Forwarded-For`
/// that is not one. Earlier entries are written by the client and prove nothing.
///
/// `forwarded_for` holds the header's values in order. IPv6 addresses are cut to their /64
/// network, because one subscriber controls all of it.
pub fn find_client_address<'a>(
    peer: IpAddr,
    forwarded_for: impl DoubleEndedIterator<Item = &'a str>,
    trusted_proxies: &[IpNet],
) -> IpAddr {
    let is_trusted = |address: &IpAddr| trusted_proxies.iter().any(|proxy| proxy.contains(address));
    let mut hops = forwarded_for.flat_map(|value| value.split(',')).rev();
    let mut address = peer.to_canonical();
    while is_trusted(&address) {
        match hops
            .next()
            .and_then(|hop| hop.trim().parse::<IpAddr>().ok())
        {
            Some(hop) => address = hop.to_canonical(),
            None => break,
        }
    }
    match address {
        IpAddr::V4(_) => address,
        IpAddr::V6(address) => Ipv6Addr::from_bits(address.to_bits() >> 64 << 64).into(),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn find_address(peer: &str, forwarded_for: &[&str]) -> String {
        let trusted_proxies = ["192.0.2.0/24".parse().unwrap()];
        find_client_address(
            peer.parse().unwrap(),
            forwarded_for.iter().copied(),
            &trusted_proxies,
        )
        .to_string()
    }

    #[test]
    fn ignores_the_header_of_an_untrusted_peer() {
        assert_eq!(find_address("203.0.113.1", &["203.0.113.2"]), "203.0.113.1");
    }

    #[test]
    fn takes_the_last_untrusted_hop() {
        let header_values = ["203.0.113.9, 203.0.113.2", "192.0.2.7"];
        assert_eq!(find_address("192.0.2.1", &header_values), "203.0.113.2");
    }

    #[test]
    fn stops_at_a_hop_that_is_not_an_address() {
        assert_eq!(
            find_address("192.0.2.1", &["203.0.113.9, unknown"]),
            "192.0.2.1"
        );
    }

    #[test]
    fn groups_an_ipv6_network() {
        assert_eq!(find_address("2001:db8:1:2:3:4:5:6", &[]), "2001:db8:1:2::");
    }

    #[test]
    fn reads_an_ipv4_mapped_peer_as_ipv4() {
        assert_eq!(
            find_address("::ffff:192.0.2.1", &["203.0.113.2"]),
            "203.0.113.2"
        );
    }
}
