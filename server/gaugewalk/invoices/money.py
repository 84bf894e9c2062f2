from decimal import ROUND_HALF_UP, Decimal

# The ISO 4217 currencies whose minor unit is not a hundredth.
DECIMAL_PLACES = {
    **dict.fromkeys(["BIF", "CLP", "DJF", "GNF", "ISK", "JPY", "KMF", "KRW", "PYG", "RWF", "UGX", "VND"], 0),
    **dict.fromkeys(["VUV", "XAF", "XOF", "XPF"], 0),
    **dict.fromkeys(["BHD", "IQD", "JOD", "KWD", "LYD", "OMR", "TND"], 3),
}


def round_money(amount: Decimal, currency: str) -> Decimal:
    return amount.quantize(Decimal(1).scaleb(-DECIMAL_PLACES.get(currency, 2)), ROUND_HALF_UP)


def format_price(price: Decimal, currency: str) -> str:
    """Show the currency's decimal places, or more for a unit price that has them."""
    rounded_price = round_money(price, currency)
    return f"{rounded_price if rounded_price == price else price.normalize():,f}"
