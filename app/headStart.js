// A phone has the whole app already, so there is no download to get ahead of.
