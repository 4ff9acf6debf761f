-- At least one row for each table of migration 0001. md5(name)::uuid gives a row a readable id.

INSERT INTO rate_limit_counter VALUES ('key', 3, '2027-06-01 10:00Z');
INSERT INTO sign_in_code VALUES ('new@example.com', 'hash', 1, '2027-06-01 09:10Z');
INSERT INTO user_account
VALUES ('Zoë', true, md5('user')::uuid, 'zoe@example.com', '', true, false, true);
INSERT INTO session_token VALUES (md5('token')::uuid, md5('user')::uuid, '2027-08-01 09:00Z');
INSERT INTO workspace VALUES (
    md5('workspace')::uuid, 'Sunny Hall', 'Europe/London', 'GBP', '08:00', '24:00',
    md5('user')::uuid, '2027-01-01 09:00Z', 12, 2
);
INSERT INTO event_type VALUES (md5('event type')::uuid, md5('workspace')::uuid, 1, 'Wedding');
INSERT INTO member VALUES (
    md5('owner')::uuid, md5('workspace')::uuid, 1, md5('user')::uuid, 'Zoë', 'zoe@example.com',
    'owner', true, true, 'active'
), (
    md5('former member')::uuid, md5('workspace')::uuid, 3, NULL, 'Former member', '',
    'staff', false, false, 'removed'
);
INSERT INTO space
VALUES (md5('space')::uuid, md5('workspace')::uuid, 1, 'Main', 100, '#2F6FDE', false, 30, 60, 0);
INSERT INTO block VALUES (
    md5('block')::uuid, md5('workspace')::uuid, 4, md5('group')::uuid, NULL,
    '2027-06-25 00:00Z', '2027-06-26 00:00Z', 'Painting', md5('owner')::uuid
);
-- The three share one time, which only the active one occupies.
INSERT INTO booking VALUES (
    md5('active booking')::uuid, md5('workspace')::uuid, 5, md5('space')::uuid,
    '2027-06-12 14:00Z', '2027-06-12 16:00Z', 30, 60, '2027-06-12 13:30Z', '2027-06-12 17:00Z',
    md5('series')::uuid, 'José Núñez', '+44 (0)7700 900123', 'jose@example.com', 80,
    md5('event type')::uuid, E'Nut-free cake\n🎂', 'confirmed', 'paid',
    1200.50, 300.125, '2027-05-01 09:00Z', 1200.50,
    md5('owner')::uuid, '2027-04-01 09:00Z', '2027-05-02 09:00Z', NULL, 4
), (
    md5('cancelled booking')::uuid, md5('workspace')::uuid, 6, md5('space')::uuid,
    '2027-06-12 14:00Z', '2027-06-12 16:00Z', 0, 0, '2027-06-12 14:00Z', '2027-06-12 16:00Z',
    NULL, '王小明', NULL, NULL, 10, NULL, '', 'cancelled', 'unpaid', NULL, NULL, NULL, NULL,
    md5('former member')::uuid, '2027-03-01 09:00Z', '2027-03-02 09:00Z', NULL, 2
), (
    md5('deleted booking')::uuid, md5('workspace')::uuid, 7, md5('space')::uuid,
    '2027-06-12 14:00Z', '2027-06-12 16:00Z', 0, 0, '2027-06-12 14:00Z', '2027-06-12 16:00Z',
    NULL, 'Priya Nair', NULL, NULL, 30, NULL, '', 'pending', 'unpaid', NULL, NULL, NULL, NULL,
    md5('owner')::uuid, '2027-03-03 09:00Z', '2027-03-04 09:00Z', '2027-03-04 09:00Z', 1
);
INSERT INTO tombstone
VALUES (md5('deleted booking')::uuid, md5('workspace')::uuid, 7, '2027-03-04 09:00Z');
INSERT INTO worker VALUES (
    md5('worker')::uuid, md5('workspace')::uuid, 8, 'Dana Kim', 'Chef', '07700 900456',
    md5('owner')::uuid
);
INSERT INTO assignment
VALUES (md5('assignment')::uuid, md5('active booking')::uuid, md5('worker')::uuid, 'Buffet');
INSERT INTO history_entry VALUES (
    md5('history entry')::uuid, DEFAULT, md5('workspace')::uuid, md5('active booking')::uuid,
    md5('owner')::uuid, 'edited', '2027-05-02 09:00Z',
    '[{"field": "guestCount", "old_value": 60, "new_value": 80}]'
);
