import type { Vocabulary } from './topics.ts';

export const tr: Vocabulary = {
  secret: `*şifre*, parola*, k[o0]d, kod(u*|lar*|la|lu|dur|dan), (onay|doğrulama|güvenlik|sms)kod*, pin(i|in|ini|iniz*|le),
    tek kullanımlık, (doğrulama|güvenlik|aktivasyon|giriş) (numara|anahtar|sayı)*`,
  lookAlike: '(qr|kare) kod*',
  secrecy: 'kimse*, paylaşma(yın*|yınız|mak*|manız*)?, söyleme(yin*)?, vermeyin*, iletmeyin*, gizli tut*',
  entering: 'gir, girin, giriniz, girerek, girip, girmen*, yaz, yazın, yazınız, yazarak, tuşla*',
  verifying: `doğrula*, onay, onayı, onayla(yın*|mak|yabilir*)?, tamamla(yın*|mak|yabilir*)?, geçerli*, geçici, aktivasyon, giriş,
    kullan(ın|ınız|arak)?, tek seferlik, # (dakika*|dk|saniye*), rakam*, sayı(yı|sını)`,

  card: 'kart*, troy',
  account: 'hesap*, hesab*',
  number: 'numara*',
  endsIn: 'sonu, son (4|dört) hane*',
  endingAfter: "(ile |'?l[ae] )?biten, ile sonlanan, no'?lu, no.lu, numaralı, sonlu, olan",
  reference: 'referans*, sipariş*, fatura, abone*, tesisat, sözleşme, dekont, işlem no, sorgu, mersis, şube',
  phone: 'telefon*',
  month: 'ocak, şubat, mart, nisan, mayıs, haziran, temmuz, ağustos, eylül, ekim, kasım, aralık',

  amount: 'işlem tutarı',
  balance: 'bakiye*, limit(i|in|iniz), kalan, kullanılabilir, borc*',
  balanceAfter: 'kaldı, bakiye*, limit(in|iniz), *puan*, bonus, x #',
  extra: 'ücret*, komisyon*, masraf*, bsmv, kur, *puan*, kazan(ılan|dığınız)',
  each: 'aylık, ayda, taksit tutarı, ilk taksit*',
  instalments: '# (eşit |ay )?taksit*, taksit (sayısı|adedi):? #, taksit: #, # ay vade*',

  refund: 'iade*, geri (yüklen|öden|yatır|ödeme|gönderil|aktarıl)*',
  cancelled: 'iptal(i|iniz)?',
  toReader: `(sana|size) ~ (gönder|yolla|öde)*, (hesabı|kartı|cüzdanı)(na|nıza) ~ (gel|yat|gönder|aktar|geç|yükle|ekle|havale|eft|fast|transfer)*,
    gelen, para girişi, nakit iade*, ödeme aldın*`,
  fromReader: 'hesabı(n|nız)dan, giden, para çıkışı, gönderdin*',
  income: 'geldi, gelmiştir, yattı, yatırıl*, yatırdı*, maaş*, faiz*, yüklendi, eklendi, alacak*',
  expense: `harca(ma*|dın*|ndı|nmıştır), alışveriş*, öde(din*|ndi|nmiştir), çek(ildi|ilmiştir|tin*|im*|me), tahsil*, satın al*, düşüldü,
    ücret*, kesinti*, aidat*, nakit avans`,
  movement: 'ödeme*, işlem*, havale*, eft, fast, transfer*, gönder(ildi|ilmiştir|im*), aktarıl*, provizyon*',
  noParty: 'nakit, para çek*, faiz*, maaş*, aidat*, bankamatik*',

  footer:
    '(işlem )?(size|sana) ait değil*, (siz|sen) (değil|yapma)*, bilgi(n|niz) dışında*, (detaylı )?bilgi için, tanımıyorsan*',
  declined: `red, ret, reddedil*, başarısız*, yetersiz*, *[ae]m[ae]di, *m[ae]mıştır, (gerçekleş|onaylan|yapıl|edil|veril|tamamlan|öden)m[ae]di,
    bloke*, engellen*, denen*, deneme*, gizlendi`,
  request:
    'onayla, onaylayın*, onaylıyor, onayın*, onay bekl*, bekl(iyor|eyen|emekte*), doğrula(yın*)?, ist(iyor|edi|eği*), tale[pb]*, m[iu](sin*|ydi*)?',
  notNow: `*[ae]c[ae]k(tır), *(il|ın|en|an|eş)[ae]c[ae]k, yarın, ekstre(n|niz|si)?, hesap özeti*, son ödeme, asgari, hatırlat*, unutma*, dönem borcu*,
    (bu|geçen) (ay|hafta), planlan*, yaklaş*, oluşturul*, güncellen*, yükseltil*, artırıl*, gecik*`,
  advert: `kazan(ın|mak|abilir*)?, kampanya*, fırsat*, indirim*, hediye, varan, özel, başvur*, katıl*, davet, kaçırma*, üzeri, harcayın, yapın, çekiliş*`,

  at: 'iş ?yeri, alıcı, gönderen, gönderici',
  afterName: `n?[dt][ae](n|ki)?, y?[ae], n[ae], (üye )?iş ?yeri*, firma*, mağaza(sı)*, adlı, isimli, tarafından, alıcı(sı|ya)*, kişi*, sitesi*,
    adına, kurumu*, fatura*, üzerinden, aboneli*, üyeli*`,
  notParty: 'sayın, sn.?, merhaba, sevgili',
  joiner: 've',
  bank: `kart, cüzdan, mobil, garanti, yapı kredi, ziraat, papara, enpara*, ininal, qnb, teb, kuveyt türk,
    maximum, world, axess, cepte, işcep`,
  prose: `sayın, sn, değerli, müşteri*, merhaba, sen, siz, sana, size, bir, bu, ile, için, olarak, tarih*, saat*, tutar*, toplam*, yeni, bugün,
    güncel, az önce, yap(ıl|tı)*, gerçekleş*, edil*, etti*, alın*, onaylan*, tamamlan*, başarı*, kredi, banka, sanal, temassız, otomatik,
    internet*, para, l[iu]k, taksit*, peşin, tek çekim, bilgi*, bildirim*, teşekkür*, iyi günler, dileriz, talimat*, yurt ?dışı*, ait`,
};
